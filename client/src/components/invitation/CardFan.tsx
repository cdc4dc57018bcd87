import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/constants/card';
import { shadows } from '@/constants/colors';
import { getDesign, getOccasion, getSuggestedTitle } from '@/lib/catalog';

import { InvitationCard } from './InvitationCard';

interface CardFanProps {
  /** The width of the whole fan. Its height is `width / FAN_ASPECT_RATIO`. */
  width: number;
  centerDesignId?: string;
}

const FAN_DESIGN_IDS = ['diwali-lamps', 'birthday-cake', 'barbecue-dusk'] as const;
const CENTER_WIDTH_RATIO = 0.63;
const SIDE_WIDTH_RATIO = 0.51;
const SIDE_OFFSET_RATIO = 0.185;
const SIDE_DROP_RATIO = 0.04;
const SIDE_ROTATION_DEGREES = 9;

export const FAN_ASPECT_RATIO = CARD_ASPECT_RATIO / CENTER_WIDTH_RATIO;

/** Three cards held like a hand, the middle one playing. */
export function CardFan({ width, centerDesignId = FAN_DESIGN_IDS[0] }: CardFanProps): ReactElement {
  const centerDesign = getDesign(centerDesignId);
  const sideDesignIds = FAN_DESIGN_IDS.filter((designId) => designId !== centerDesignId).slice(0, 2);

  return (
    <View style={[styles.fan, { width, height: width / FAN_ASPECT_RATIO }]}>
      {sideDesignIds.map((designId, index) => {
        const direction = index === 0 ? -1 : 1;
        const transform = [
          { translateX: direction * width * SIDE_OFFSET_RATIO },
          { translateY: width * SIDE_DROP_RATIO },
          { rotate: `${direction * SIDE_ROTATION_DEGREES}deg` },
        ];
        return (
          <View key={designId} aria-hidden style={[styles.side, { transform }]}>
            <InvitationCard design={getDesign(designId)} width={width * SIDE_WIDTH_RATIO} />
          </View>
        );
      })}
      <InvitationCard
        design={centerDesign}
        width={width * CENTER_WIDTH_RATIO}
        title={getSuggestedTitle(getOccasion(centerDesign.occasionId))}
        isPlaying
        style={styles.center}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  side: { position: 'absolute' },
  center: { boxShadow: shadows.high },
});
