import { designAssets } from '@festoon/scenes/assets';
import { MARKERS } from '@festoon/scenes/catalog';
import LottieView, { type LottieViewProps } from 'lottie-react-native';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/motion';

/** Plays a design's intro once and then repeats its loop. It is transparent until the scene has loaded. */
export const ScenePlayer = memo(function ScenePlayer({ designId }: { designId: string }): ReactElement {
  const lottieRef = useRef<LottieView>(null);
  const [phase, setPhase] = useState<'loading' | 'intro' | 'loop'>('loading');

  const handleLoaded = useCallback(() => setPhase('intro'), []);
  const handleFinish = useCallback((isCancelled: boolean) => {
    if (!isCancelled) setPhase('loop');
  }, []);

  // iOS reads the `loop` prop when `play` is called, so the call must follow the render that sets it.
  useEffect(() => {
    if (phase !== 'loop') return;
    lottieRef.current?.resume();
    lottieRef.current?.play(MARKERS.loop.startFrame, MARKERS.loop.endFrame);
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
        loop={phase === 'loop'}
        onAnimationLoaded={handleLoaded}
        onAnimationFinish={handleFinish}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});
