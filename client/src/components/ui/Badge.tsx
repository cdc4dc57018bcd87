import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon icon={icon} size={sizes.iconTiny} strokeWidth={2} color={foreground} />}
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleCaps.compact}
        style={{ color: foreground }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.round,
  },
});
