import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardArtwork } from '@/components/invitation/CardArtwork';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { applyOpacity, colors, isLightColor } from '@/constants/colors';
import { getDesign, getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';

/** The band is centred on this share of the artwork's height, just below the empty title zone. */
const BAND_CENTER_RATIO = 0.41;
const SCRIM_LOCATIONS = [0, 0.4, 0.75, 1] as const;
const DARK_ARTWORK_SCRIM = { top: 0.85, middle: 0.55, bottom: 0.72 };
const LIGHT_ARTWORK_SCRIM = { top: 0.96, middle: 0.84, bottom: 0.82 };

/** A band of the event's artwork across the window, tinted and faded so that text on it stays readable. */
export function ArtworkBackdrop({ event, height }: { event: EventListing; height: number }): ReactElement {
  const artworkHeight = useWindowDimensions().width / CARD_ASPECT_RATIO;
  const [washColor] = getOccasion(event.occasionId).wash;
  const design = getDesign(event.designId, event.occasionId);
  const opacities = isLightColor(design.backgroundColor) ? LIGHT_ARTWORK_SCRIM : DARK_ARTWORK_SCRIM;
  const scrimColors = [
    applyOpacity(washColor, opacities.top),
    applyOpacity(washColor, opacities.middle),
    applyOpacity(colors.canvas, opacities.bottom),
    colors.canvas,
  ] as const;
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <View style={{ height: artworkHeight, marginTop: Math.min(0, height / 2 - artworkHeight * BAND_CENTER_RATIO) }}>
        <CardArtwork designId={design.id} isPlaying={false} replayCount={0} />
      </View>
      <LinearGradient colors={scrimColors} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
});
