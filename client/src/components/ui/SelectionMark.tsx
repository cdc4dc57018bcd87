import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/spacing';

import { Icon } from './Icon';

/** The mark of a checkbox or radio button. The pressable around it carries `role` and `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={sizes.iconTiny} strokeWidth={3} color={colors.textOnLight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
});
