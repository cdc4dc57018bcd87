import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii, spacing } from '@/constants/spacing';

import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'style'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const TRACK_PADDING = spacing.xs - 1;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A row that is one switch: the whole row is the touch target. */
export function ToggleRow({ value, onValueChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<ToggleMark isOn={value} />}
      {...rowProps}
    />
  );
}

function ToggleMark({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.round, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.text },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.canvas },
});
