import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { countCodePoints, getLengthError } from '@/lib/text';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** `card` draws the label inside the frame. */
  variant?: 'field' | 'wash' | 'card';
  /** In code points. Longer text is kept and shown with an error; the caller must not submit it. */
  maxLength?: number;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  isLabelHidden?: boolean;
  isPassword?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

/** A single-line field shows its count only from this share of `maxLength`. */
const COUNT_VISIBILITY_RATIO = 0.8;

export function TextField({
  label,
  variant = 'field',
  maxLength,
  error,
  hint,
  icon,
  isLabelHidden = false,
  isPassword = false,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { value, multiline } = inputProps;
  const isCard = variant === 'card';
  const secondaryColor = variant === 'wash' ? 'textOnWash' : 'textSecondary';
  const errorMessage = error ?? (maxLength === undefined ? undefined : getLengthError(value, maxLength));

  const labelRow = !isLabelHidden && (
    <View style={styles.labelRow}>
      <Text variant="label" color={secondaryColor} aria-hidden>
        {label}
      </Text>
      {maxLength !== undefined && (multiline || countCodePoints(value) >= maxLength * COUNT_VISIBILITY_RATIO) && (
        <Text variant="caption" color={secondaryColor}>
          {countCodePoints(value).toLocaleString('en-US')} / {maxLength.toLocaleString('en-US')}
        </Text>
      )}
    </View>
  );

  return (
    <View style={[styles.container, style]}>
      {!isCard && labelRow}
      <View style={[styles.frame, styles[variant], isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && (
          <View style={multiline && styles.multilineIcon}>
            <Icon icon={icon} color={colors[secondaryColor]} />
          </View>
        )}
        <View style={styles.inputColumn}>
          {isCard && labelRow}
          <TextInput
            aria-label={label}
            accessibilityHint={errorMessage ?? hint}
            placeholderTextColor={colors[secondaryColor]}
            {...(isPassword && { secureTextEntry: !isPasswordVisible, autoCapitalize: 'none', autoCorrect: false })}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[isCard ? styles.cardInput : styles.input, multiline && styles.multilineInput, inputStyle]}
            {...inputProps}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="ghost"
            color={colors.textSecondary}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordToggle}
          />
        )}
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {!errorMessage && hint ? (
        <Text variant="caption" color={secondaryColor}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: sizes.border,
  },
  field: { backgroundColor: colors.field, borderColor: colors.border },
  wash: { backgroundColor: colors.washFill, borderColor: colors.washBorder },
  card: { backgroundColor: colors.card, borderColor: colors.border, borderRadius: radii.card, paddingTop: spacing.md },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  inputColumn: { flex: 1 },
  input: { minHeight: sizes.field - 2 * sizes.border, paddingTop: spacing.md, paddingBottom: spacing.md },
  cardInput: { minHeight: sizes.buttonSmall, paddingTop: spacing.xs, paddingBottom: spacing.md },
  multilineInput: { minHeight: sizes.fieldMultiline },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.md },
  passwordToggle: { marginRight: -spacing.md },
});
