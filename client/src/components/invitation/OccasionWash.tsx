import type { Occasion } from '@festoon/scenes/catalog';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';

interface OccasionWashProps {
  occasion: Occasion;
  /** `full` fills its parent. `header` colours the top and fades into the canvas. */
  variant?: 'full' | 'header';
}

const HEADER_WASH_HEIGHT = 440;
const HEADER_LOCATIONS = [0, 0.32, 1] as const;

export function OccasionWash({ occasion, variant = 'full' }: OccasionWashProps): ReactElement {
  const [topColor, middleColor] = occasion.wash;
  return variant === 'full' ? (
    <LinearGradient testID="occasion-wash" colors={occasion.wash} style={styles.full} />
  ) : (
    <LinearGradient
      colors={[topColor, middleColor, colors.canvas]}
      locations={HEADER_LOCATIONS}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  full: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  header: { position: 'absolute', top: 0, left: 0, right: 0, height: HEADER_WASH_HEIGHT, pointerEvents: 'none' },
});
