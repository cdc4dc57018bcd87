import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { getDesign } from '@/lib/catalog';
import { getEmptyArtworkHeight } from '@/lib/layout';

import { StatusBadge } from './StatusBadge';

export const NO_REPLIES_DESIGN_ID = 'barbecue-dusk';

/** An invitation with answers arriving around it. */
export function NoRepliesArtwork(): ReactElement {
  const cardWidth = getEmptyArtworkHeight(useWindowDimensions().height) * CARD_ASPECT_RATIO;
  return (
    <View aria-hidden>
      <InvitationCard
        design={getDesign(NO_REPLIES_DESIGN_ID)}
        width={cardWidth}
        title="Who’s coming?"
        eyebrow=""
        style={styles.card}
      />
      <View style={[styles.answer, styles.firstAnswer]}>
        <StatusBadge status="yes" partySize={3} />
      </View>
      <View style={[styles.answer, styles.secondAnswer]}>
        <StatusBadge status="maybe" />
      </View>
      <View style={[styles.answer, styles.thirdAnswer]}>
        <StatusBadge status="yes" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.high, transform: [{ rotate: '-3deg' }] },
  answer: { position: 'absolute', borderRadius: radii.round, boxShadow: shadows.low },
  firstAnswer: { top: '32%', right: -spacing.xxxl, transform: [{ rotate: '6deg' }, { scale: 1.25 }] },
  secondAnswer: { top: '54%', left: -spacing.xxxl, transform: [{ rotate: '-8deg' }, { scale: 1.15 }] },
  thirdAnswer: { top: '78%', right: -spacing.xl, transform: [{ rotate: '-4deg' }, { scale: 1.15 }] },
});
