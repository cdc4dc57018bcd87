import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, primaryGradient } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

import { type ControlVariant, controlVariants } from './controlVariants';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name, where the visible text alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ControlVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const GRADIENT_START = { x: 0, y: 0.2 };
const GRADIENT_END = { x: 1, y: 0.8 };

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { foreground, container } = controlVariants[variant];
  const isSmall = size === 'small';
  const iconProps = { color: colors[foreground], size: isSmall ? sizes.iconSmall : sizes.icon, strokeWidth: 2 };

  return (
    <Pressable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      isBusy={isLoading}
      drawnSize={isSmall ? sizes.buttonSmall : sizes.button}
      style={[styles.button, isSmall && styles.small, container, style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={primaryGradient} start={GRADIENT_START} end={GRADIENT_END} style={styles.gradient} />
      )}
      <View style={[styles.content, isSmall && styles.smallContent, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} {...iconProps} />}
        <Text
          variant={isSmall ? 'smallStrong' : 'bodyStrong'}
          color={foreground}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={fontScaleCaps.heading}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} {...iconProps} />}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  small: { minHeight: sizes.buttonSmall, paddingHorizontal: 14 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.round },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  smallContent: { gap: spacing.inline },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
