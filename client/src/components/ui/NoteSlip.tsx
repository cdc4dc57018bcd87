import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { Text } from './Text';

interface NoteSlipProps {
  text: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function NoteSlip({ text, numberOfLines, style }: NoteSlipProps): ReactElement {
  return (
    <View style={[styles.slip, style]}>
      <Text variant="note" color="noteInk" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.inset,
    borderRadius: radii.small,
    backgroundColor: colors.notePaper,
    boxShadow: shadows.low,
    transform: [{ rotate: '-1deg' }],
  },
});
