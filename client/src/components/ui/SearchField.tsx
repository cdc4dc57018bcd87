import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  isOnWash?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  isOnWash = false,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const secondaryColor = isOnWash ? colors.textOnWash : colors.textSecondary;
  return (
    <View style={[styles.pill, isOnWash && styles.wash, style]}>
      <Icon icon={Search} color={secondaryColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={secondaryColor}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={fontScaleCaps.heading}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="ghost"
          color={secondaryColor}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.field,
  },
  wash: { backgroundColor: colors.washFill },
  input: { flex: 1, minHeight: sizes.field },
});
