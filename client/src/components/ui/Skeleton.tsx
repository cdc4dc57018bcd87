import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii, sizes, spacing } from '@/constants/spacing';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = radii.field, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.pulseDurationMs }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]} />
  );
}

/** Placeholder rows of an avatar and two lines. */
export function SkeletonRows({ label, count = 5 }: { label: string; count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={label} accessible>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.round} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={spacing.lg} />
            <Skeleton width="35%" height={spacing.md} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.washFill },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: sizes.rowTwoLines },
  lines: { flex: 1, gap: spacing.sm },
});
