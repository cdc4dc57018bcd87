import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '@/constants/motion';
import { opacities, sizes } from '@/constants/spacing';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** The shorter side of a control that is drawn below the minimum touch target; `hitSlop` makes up the rest. */
  drawnSize?: number;
  /** Keeps full opacity while disabled, for a control that is busy rather than unavailable. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESS_SPRING = { duration: motion.pressDurationMs, dampingRatio: 1 };

export function Pressable({
  label,
  onPress,
  drawnSize = sizes.touchTarget,
  isBusy = false,
  disabled,
  style,
  ...props
}: PressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const restingOpacity = disabled ? opacities.disabled : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={Math.max(0, (sizes.touchTarget - drawnSize) / 2)}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
