import { designAssets } from '@festoon/scenes/assets';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScenePlayer } from './ScenePlayer';

interface CardArtworkProps {
  designId: string;
  isPlaying: boolean;
  replayCount: number;
}

/** The poster stays under the scene, so it shows while the scene loads and when the scene fails to load. */
export const CardArtwork = memo(function CardArtwork({
  designId,
  isPlaying,
  replayCount,
}: CardArtworkProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Image source={designAssets[designId]?.poster} recyclingKey={designId} alt="" style={StyleSheet.absoluteFill} />
      {isPlaying && !isMotionReduced && <FocusedScene key={`${designId}-${replayCount}`} designId={designId} />}
    </>
  );
});

function FocusedScene({ designId }: { designId: string }): ReactElement | null {
  return useIsFocused() ? <ScenePlayer designId={designId} /> : null;
}
