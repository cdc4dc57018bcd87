import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'isBusy'
> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  hasIconTile?: boolean;
  hasChevron?: boolean;
  leading?: ReactNode;
  /** Must not be pressable when the row is: a screen reader cannot reach a nested control. */
  trailing?: ReactNode;
  /** Moves `trailing` below the titles at large text sizes, as happens to `value`. */
  isTrailingWide?: boolean;
  isDestructive?: boolean;
  isOnWash?: boolean;
  numberOfLines?: number;
  onPress?: () => void;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  hasIconTile = false,
  hasChevron = false,
  leading,
  trailing,
  isTrailingWide = false,
  isDestructive = false,
  isOnWash = false,
  numberOfLines = 2,
  onPress,
  accessibilityLabel,
  style,
  ...pressableProps
}: RowProps): ReactElement {
  const secondaryColor = isOnWash ? 'textOnWash' : 'textSecondary';
  const isLargeText = useIsLargeText();
  const isTrailingStacked = isLargeText && isTrailingWide;
  const lineLimit = isLargeText ? 2 * numberOfLines : numberOfLines;
  const rowStyle = [styles.row, !!subtitle && styles.twoLines, style];
  const content = (
    <>
      {leading}
      {icon && hasIconTile && <IconTile icon={icon} tone={isDestructive ? 'no' : undefined} />}
      {icon && !hasIconTile && <Icon icon={icon} color={isDestructive ? colors.danger : colors.textSecondary} />}
      <View style={styles.titles}>
        <Text variant="bodyMedium" color={isDestructive ? 'danger' : 'text'} numberOfLines={lineLimit}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={secondaryColor} numberOfLines={lineLimit}>
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? <Text color={secondaryColor}>{value}</Text> : null}
        {isTrailingStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {value && !isLargeText ? (
        <Text color={secondaryColor} align="right" numberOfLines={lineLimit} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!isTrailingStacked && trailing}
      {hasChevron && <Icon icon={ChevronRight} size={sizes.iconSmall} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyle}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  twoLines: { minHeight: sizes.rowTwoLines },
  titles: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  value: { maxWidth: '55%' },
});
