import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveCard } from '@/components/invitation/LiveCard';
import { shadows } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { PreviewLayout } from '@/lib/editor/previewLayout';

import { InvitationDetails } from './InvitationDetails';

interface InvitationPreviewProps {
  eventId: string;
  occasion: Occasion;
  layout: PreviewLayout;
  replayCount: number;
}

const TITLE_MIN_WIDTH = 280;

/** The playing card with the event's details below or beside it. */
export function InvitationPreview({ eventId, occasion, layout, replayCount }: InvitationPreviewProps): ReactElement {
  const { isSideBySide, cardWidth, detailsWidth } = layout;
  return (
    <View style={[styles.preview, isSideBySide && styles.sideBySide]}>
      <View style={isSideBySide && [styles.cardColumn, { width: layout.cardColumnWidth }]}>
        <LiveCard eventId={eventId} width={cardWidth} isPlaying replayCount={replayCount} style={styles.card} />
      </View>
      <View style={{ width: detailsWidth }}>
        <InvitationDetails
          eventId={eventId}
          occasion={occasion}
          showsTitle={isSideBySide && detailsWidth >= TITLE_MIN_WIDTH}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
  cardColumn: { alignSelf: 'flex-start', alignItems: 'flex-end' },
  card: { boxShadow: shadows.high },
});
