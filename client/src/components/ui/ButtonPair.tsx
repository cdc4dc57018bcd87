import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Button, type ButtonProps } from './Button';

/** An outline button beside the primary one, which takes the remaining width. */
export function ButtonPair({ secondary, primary }: { secondary: ButtonProps; primary: ButtonProps }): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="outline" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  secondary: { maxWidth: '50%' },
  primary: { flex: 1 },
});
