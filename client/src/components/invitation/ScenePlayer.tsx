import { designAssets } from '@festoon/scenes/assets';
import { FRAME_RATE, INTRO_FRAME_COUNT, MARKERS } from '@festoon/scenes/catalog';
import LottieView, { type LottieViewProps } from 'lottie-react-native';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/motion';

const INTRO_DURATION_MS = (INTRO_FRAME_COUNT / FRAME_RATE) * 1000;
const LOAD_EVENT_TIMEOUT_MS = 150;

/** Plays a design's intro once and then repeats its loop. It is transparent until the scene has loaded. */
export const ScenePlayer = memo(function ScenePlayer({ designId }: { designId: string }): ReactElement {
  const lottieRef = useRef<LottieView>(null);
  const [phase, setPhase] = useState<'loading' | 'intro' | 'loop'>('loading');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const startIntro = useCallback(() => {
    // A recycled iOS view still has the frame range of its previous use.
    lottieRef.current?.play(MARKERS.intro.startFrame, MARKERS.loop.endFrame);
    setPhase('intro');
    clearTimeout(timerRef.current);
    // The player has no frame event, and waiting for its finish event would stall the scene for a round trip.
    timerRef.current = setTimeout(() => {
      lottieRef.current?.play(MARKERS.loop.startFrame, MARKERS.loop.endFrame);
      setPhase('loop');
    }, INTRO_DURATION_MS);
  }, []);

  // On iOS a new view loads a cached scene before it has an event emitter, and a recycled view does not load it
  // again. Neither calls `onAnimationLoaded`.
  useEffect(() => {
    if (Platform.OS === 'ios') timerRef.current = setTimeout(startIntro, LOAD_EVENT_TIMEOUT_MS);
    return () => clearTimeout(timerRef.current);
  }, [startIntro]);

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
        onAnimationLoaded={startIntro}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});
