import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/colors';
import { sizes } from '@/constants/spacing';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = colors.text,
  strokeWidth = sizes.iconStroke,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
