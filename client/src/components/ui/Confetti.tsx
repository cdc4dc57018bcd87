import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { brandPalette } from '@/constants/colors';
import { motion } from '@/constants/motion';

const PARTICLE_COUNT = 56;

/** Multiples of irrational numbers spread the particles evenly, with no visible pattern. All values are in [0, 1). */
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  spread: (index * 0.618034) % 1,
  lift: (index * Math.SQRT2) % 1,
  spin: (index * Math.E) % 1,
}));

/** One burst over its parent, played on mount. */
export function Confetti({ palette = brandPalette }: { palette?: readonly string[] }): ReactElement | null {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.confettiDurationMs, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} {...particle} color={palette[index % palette.length]} progress={progress} />
      ))}
    </View>
  );
}

interface ParticleProps {
  spread: number;
  lift: number;
  spin: number;
  color: string | undefined;
  progress: SharedValue<number>;
}

function Particle({ spread, lift, spin, color, progress }: ParticleProps): ReactElement {
  const { width, height } = useWindowDimensions();

  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 6;
    return {
      opacity: interpolate(time, [0, 0.02, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: (spread - 0.5) * width * 1.1 * burst },
        { translateY: height * (time ** 2 * (0.45 + spin * 0.3) - lift * 0.5 * burst) },
        { rotate: `${(spin - 0.5) * 1440 * time}deg` },
        { scaleY: Math.cos((8 + lift * 14) * time) },
      ],
    };
  });

  return <Animated.View style={[styles.particle, spin < 0.3 && styles.dot, { backgroundColor: color }, flightStyle]} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', left: '50%', top: '50%', width: 8, height: 14, borderRadius: 2 },
  dot: { height: 8, borderRadius: 4 },
});
