import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';
import type { CardPhoto } from '@/hooks/thankYou/useThankYouPhotos';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import type { EventListing } from '@/lib/events/eventListing';
import { getFirstName } from '@/lib/guests/format';

import { PhotoPrint } from './PhotoImage';
import { ThankYouCard } from './ThankYouCard';

interface ThankYouPreviewProps {
  event: EventListing;
  message: string;
  photos: CardPhoto[];
  guestName: string | undefined;
}

const MAX_CARD_WIDTH = 260;
const CARD_WIDTH_RATIO = 0.7;
const PRINT_WIDTH_RATIO = 0.3;
const PRINT_ROTATIONS = ['-5deg', '2deg', '6deg'];
/** What the guest page shows for a card with photos and no message. */
const DEFAULT_MESSAGE = 'Thank you for celebrating with us.';

/** The card as a guest sees it: the scene, the prints and the letter. */
export function ThankYouPreview({ event, message, photos, guestName }: ThankYouPreviewProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();

  return (
    <View onLayout={handleLayout} style={styles.preview}>
      <ThankYouCard event={event} width={Math.min(MAX_CARD_WIDTH, width * CARD_WIDTH_RATIO)} />
      <View style={styles.letter}>
        <Text variant="invitationTitle" align="center">
          Dear {guestName ? getFirstName(guestName) : 'friend'},
        </Text>
        <Text variant="invitationBody" align="center">
          {message.trim() || DEFAULT_MESSAGE}
        </Text>
        {event.hostName !== '' && (
          <Text variant="invitationTitle" align="center">
            {event.hostName}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.prints}>
        {photos.map((photo, index) => (
          <View
            key={photo.id}
            style={{ transform: [{ rotate: PRINT_ROTATIONS[index % PRINT_ROTATIONS.length] ?? '0deg' }] }}
          >
            <PhotoPrint photo={photo} width={width * PRINT_WIDTH_RATIO} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', alignItems: 'center', width: '100%', maxWidth: sizes.panelMaxWidth, gap: spacing.xl },
  letter: { maxWidth: '100%', gap: spacing.sm },
  prints: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'stretch', gap: spacing.xs },
});
