import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { FadeIn } from '@/components/ui/FadeIn';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { shadows } from '@/constants/colors';
import type { CardPhoto } from '@/hooks/thankYou/useThankYouPhotos';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getDesign } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';

import { PhotoPrint } from './PhotoImage';

interface ThankYouCardProps {
  event: EventListing;
  width: number;
}

export function ThankYouCard({ event, width }: ThankYouCardProps): ReactElement {
  const { formatLongDate } = useDateFormat();
  return (
    <InvitationCard
      design={getDesign(event.designId, event.occasionId)}
      width={width}
      eyebrow={getEventTitle(event)}
      title="Thank you"
      line={event.startAt ? formatLongDate(event.startAt, event.timezone) : ''}
      isPlaying
      style={styles.card}
    />
  );
}

// Positions and sizes are shares of the collage's width.
const CARD_WIDTH_RATIO = 0.45;
const PRINT_WIDTH_RATIO = 0.34;
const PRINT_POSITIONS = [
  { left: 0.6, top: 0.29, rotate: '5deg' },
  { left: 0.43, top: 0.15, rotate: '-8deg' },
  { left: 0.62, top: 0.02, rotate: '9deg' },
];

/** The card beside a stack of its first photos. */
export function ThankYouCollage({ event, width, photos }: ThankYouCardProps & { photos: CardPhoto[] }): ReactElement {
  const cardWidth = width * CARD_WIDTH_RATIO;
  return (
    <View style={[styles.collage, { width, height: cardWidth / CARD_ASPECT_RATIO }]}>
      <View style={photos.length > 0 && [styles.tiltedCard, { marginLeft: width * 0.03 }]}>
        <ThankYouCard event={event} width={cardWidth} />
      </View>
      {PRINT_POSITIONS.map(({ left, top, rotate }, index) => {
        const photo = photos[index];
        return (
          photo && (
            <FadeIn
              key={photo.id}
              index={index}
              style={[styles.print, { left: left * width, top: top * width, zIndex: PRINT_POSITIONS.length - index }]}
            >
              <View aria-hidden style={{ transform: [{ rotate }] }}>
                <PhotoPrint photo={photo} width={width * PRINT_WIDTH_RATIO} />
              </View>
            </FadeIn>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.high },
  collage: { alignSelf: 'center', alignItems: 'center' },
  tiltedCard: { alignSelf: 'flex-start', transform: [{ rotate: '-4deg' }] },
  print: { position: 'absolute' },
});
