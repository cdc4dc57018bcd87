import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@/constants/colors';
import { sizes } from '@/constants/spacing';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = sizes.iconTile, tone }: IconTileProps): ReactElement {
  const { foreground, background } = tone ? tones[tone] : { foreground: colors.text, background: colors.tileFill };
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
