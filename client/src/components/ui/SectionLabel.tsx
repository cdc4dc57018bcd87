import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  detail?: string;
  isOnWash?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, detail, isOnWash = false, style }: SectionLabelProps): ReactElement {
  const color = isOnWash ? 'textOnWash' : 'textSecondary';
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={color}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
