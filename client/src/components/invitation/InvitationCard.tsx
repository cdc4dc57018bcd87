import { CANVAS_HEIGHT, CANVAS_WIDTH, type Design } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/constants/card';
import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/spacing';

import { CardArtwork } from './CardArtwork';
import { CardText } from './CardText';

export interface InvitationCardProps {
  design: Design;
  width: number;
  /** Without a title the card shows the artwork alone. */
  title?: string;
  /** The small line above the title. An empty string hides it. */
  eyebrow?: string;
  /** The small line below the title, usually the date. */
  line?: string;
  /** The scene plays only while its screen is focused, and never under reduced motion. */
  isPlaying?: boolean;
  /** Raising it plays the intro again. */
  replayCount?: number;
  /** Width over height. A ratio above the scene's 2:3 crops the artwork, mostly at the bottom. */
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

/** The most that a crop takes from the top, in canvas units; the title zone starts well below it. */
const MAX_TOP_CROP = 50;
const RADIUS_RATIO = 0.07;

export function InvitationCard({
  design,
  width,
  title,
  eyebrow = 'You’re invited',
  line = '',
  isPlaying = false,
  replayCount = 0,
  aspectRatio = CARD_ASPECT_RATIO,
  style,
}: InvitationCardProps): ReactElement {
  const scale = width / CANVAS_WIDTH;
  const height = width / aspectRatio;
  const sceneHeight = CANVAS_HEIGHT * scale;
  const topCrop = Math.min((sceneHeight - height) / 2, MAX_TOP_CROP * scale);
  const borderRadius = Math.min(radii.card, Math.max(radii.field, width * RADIUS_RATIO));

  return (
    <View
      accessible
      role="img"
      aria-label={[title, line, design.description].filter(Boolean).join('. ')}
      style={[styles.card, { width, height, borderRadius, backgroundColor: design.backgroundColor }, style]}
    >
      <View aria-hidden style={[styles.scene, { height: sceneHeight, marginTop: -topCrop }]}>
        <CardArtwork designId={design.id} isPlaying={isPlaying} replayCount={replayCount} />
        {title !== undefined && width > 0 && (
          <CardText design={design} scale={scale} eyebrow={eyebrow} title={title} line={line} />
        )}
      </View>
      <View style={[styles.edge, { borderRadius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  scene: { pointerEvents: 'none' },
  edge: { position: 'absolute', inset: 0, borderWidth: sizes.border, borderColor: colors.washFill },
});
