import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { shadows } from '@/constants/colors';
import { openEventScreen } from '@/hooks/navigation';
import { useAsideWidth } from '@/hooks/ui/useAsideWidth';
import { useEventOccasion } from '@/hooks/events/useEventOccasion';
import { getFittingWidth } from '@/lib/layout';

import { LiveCard } from './LiveCard';
import { OccasionScreen, type OccasionScreenProps } from './OccasionScreen';
import { OccasionWash } from './OccasionWash';

interface EventScreenProps extends Omit<OccasionScreenProps, 'occasion' | 'aside'> {
  eventId: string;
}

/** The card's share of the width and height of its pane. */
const CARD_SIZE_RATIO = 0.8;

/** A screen in the event's colours. A tablet or an open foldable shows the event's card beside it. */
export function EventScreen({ eventId, ...screenProps }: EventScreenProps): ReactElement {
  const occasion = useEventOccasion(eventId);
  const asideWidth = useAsideWidth();
  const { height } = useWindowDimensions();
  const cardWidth = CARD_SIZE_RATIO * getFittingWidth({ width: asideWidth, height }, CARD_ASPECT_RATIO);

  const cardPane = occasion && (
    <View style={styles.pane}>
      <OccasionWash occasion={occasion} />
      <Pressable label="Show the invitation full screen" onPress={() => openEventScreen(eventId, 'preview')}>
        <LiveCard eventId={eventId} width={cardWidth} isPlaying style={styles.card} />
      </Pressable>
    </View>
  );
  return <OccasionScreen occasion={asideWidth > 0 ? undefined : occasion} aside={cardPane} {...screenProps} />;
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  card: { boxShadow: shadows.high },
});
