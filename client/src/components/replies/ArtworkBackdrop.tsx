import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardArtwork } from '@/components/invitation/CardArtwork';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { applyOpacity, colors } from '@/constants/colors';
import { getDesign, getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';

/** The band is centred on this share of the artwork's height, just below the empty title zone. */
const BAND_CENTER_RATIO = 0.41;
const SCRIM_LOCATIONS = [0, 0.4, 0.75, 1] as const;

/** A band of the event's artwork across the window, tinted and faded so that text on it stays readable. */
export function ArtworkBackdrop({ event, height }: { event: EventListing; height: number }): ReactElement {
  const artworkHeight = useWindowDimensions().width / CARD_ASPECT_RATIO;
  const [washColor] = getOccasion(event.occasionId).wash;
  const scrimColors = [
    applyOpacity(washColor, 0.92),
    applyOpacity(washColor, 0.76),
    applyOpacity(colors.canvas, 0.8),
    colors.canvas,
  ] as const;
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <View style={{ height: artworkHeight, marginTop: Math.min(0, height / 2 - artworkHeight * BAND_CENTER_RATIO) }}>
        <CardArtwork designId={getDesign(event.designId, event.occasionId).id} isPlaying={false} replayCount={0} />
      </View>
      <LinearGradient colors={scrimColors} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
});
