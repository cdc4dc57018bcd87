import type { Occasion } from '@festoon/scenes/catalog';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the occasion's gradient. */
export function OccasionWash({ occasion }: { occasion: Occasion }): ReactElement {
  return <LinearGradient testID="occasion-wash" colors={occasion.wash} style={styles.wash} />;
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
