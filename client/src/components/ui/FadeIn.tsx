import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/constants/motion';
import { spacing } from '@/constants/spacing';

interface FadeInProps {
  /** The position in a staggered group. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MAX_STAGGER_INDEX = 8;

export function FadeIn({ index = 0, style, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    const animation = withTiming(1, { duration: motion.enterDurationMs, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(Math.min(index, MAX_STAGGER_INDEX) * motion.staggerMs, animation));
  }, [index, progress]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  return <Animated.View style={[style, enterStyle]}>{children}</Animated.View>;
}
