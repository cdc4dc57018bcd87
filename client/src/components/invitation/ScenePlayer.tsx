import { designAssets } from '@festoon/scenes/assets';
import { FRAME_RATE, INTRO_FRAME_COUNT, MARKERS } from '@festoon/scenes/catalog';
import LottieView, { type LottieViewProps } from 'lottie-react-native';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/motion';

const INTRO_DURATION_MS = (INTRO_FRAME_COUNT / FRAME_RATE) * 1000;

/** Plays a design's intro once and then repeats its loop. It is transparent until the scene has loaded. */
export const ScenePlayer = memo(function ScenePlayer({ designId }: { designId: string }): ReactElement {
  const lottieRef = useRef<LottieView>(null);
  const [phase, setPhase] = useState<'loading' | 'intro' | 'loop'>('loading');

  const handleLoaded = useCallback(() => setPhase('intro'), []);

  // The player has no frame event, and waiting for its finish event would stall the scene for a round trip.
  useEffect(() => {
    if (phase !== 'intro') return undefined;
    const timer = setTimeout(() => {
      lottieRef.current?.play(MARKERS.loop.startFrame, MARKERS.loop.endFrame);
      setPhase('loop');
    }, INTRO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(phase === 'loading' ? 0 : 1, { duration: motion.enterDurationMs }),
  }));

  return (
    <Animated.View testID={`scene-${designId}-${phase}`} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <LottieView
        ref={lottieRef}
        // LottieView resolves a Metro asset ID, but its types omit that form.
        source={designAssets[designId]?.animation as unknown as LottieViewProps['source']}
        autoPlay
        loop
        onAnimationLoaded={handleLoaded}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});
