import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  /** Selects the compact filter look, with a coloured count before the label: "8 Yes". */
  countColor?: ColorName;
  icon?: LucideIcon;
  /** When defined, the chip is announced as a radio button. */
  isSelected?: boolean;
  isOnWash?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const COMPACT_HEIGHT = 36;

export function Chip({
  label,
  count,
  countColor,
  icon,
  isSelected,
  isOnWash = false,
  style,
  ...props
}: ChipProps): ReactElement {
  const isCompact = countColor !== undefined;
  const foreground = isSelected ? 'textOnLight' : 'text';
  const nameParts = isCompact ? [count, label] : [label, count];

  return (
    <Pressable
      label={nameParts.filter((part) => part !== undefined).join(' ')}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      drawnSize={isCompact ? COMPACT_HEIGHT : sizes.buttonSmall}
      style={[styles.chip, isCompact && styles.compact, isOnWash && styles.wash, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={colors[foreground]} />}
      <Text
        variant={isCompact ? 'captionMedium' : 'smallMedium'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleCaps.heading}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text
          variant={isCompact ? 'smallStrong' : 'small'}
          color={isSelected ? foreground : (countColor ?? 'textOnWash')}
          maxFontSizeMultiplier={fontScaleCaps.heading}
        >
          {count}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    minHeight: sizes.buttonSmall,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.field,
  },
  compact: {
    flexDirection: 'row-reverse',
    gap: spacing.xs,
    minHeight: COMPACT_HEIGHT,
    paddingHorizontal: spacing.inset,
  },
  wash: { backgroundColor: colors.washFill },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
