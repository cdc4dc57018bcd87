import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { fontScaleCaps, textStyles, type TextVariant } from '@/constants/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const FONT_SCALE_CAP_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  scoreboard: fontScaleCaps.fixed,
  headcount: fontScaleCaps.fixed,
  wordmark: fontScaleCaps.fixed,
  display: fontScaleCaps.compact,
  invitationDisplay: fontScaleCaps.compact,
  title: fontScaleCaps.heading,
  heading: fontScaleCaps.heading,
  invitationTitle: fontScaleCaps.heading,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_CAP_BY_VARIANT[variant] ?? fontScaleCaps.body}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
