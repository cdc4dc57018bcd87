import type { ViewStyle } from 'react-native';

import { type ColorName, colors, tones } from '@/constants/colors';
import { sizes } from '@/constants/spacing';

/** The fills shared by `Button` and `IconButton`. */
export const controlVariants = {
  primary: { foreground: 'textOnLight', container: {} },
  outline: { foreground: 'text', container: { borderWidth: sizes.border, borderColor: colors.washBorder } },
  filled: { foreground: 'text', container: { backgroundColor: colors.field } },
  wash: {
    foreground: 'text',
    container: { backgroundColor: colors.washFill, borderWidth: sizes.border, borderColor: colors.washBorder },
  },
  artwork: {
    foreground: 'text',
    container: { backgroundColor: colors.artworkFill, borderWidth: sizes.border, borderColor: colors.washBorder },
  },
  light: { foreground: 'textOnLight', container: { backgroundColor: colors.text } },
  ghost: { foreground: 'text', container: {} },
  danger: { foreground: 'danger', container: { backgroundColor: tones.no.background } },
} as const satisfies Record<string, { foreground: ColorName; container: ViewStyle }>;

export type ControlVariant = keyof typeof controlVariants;
