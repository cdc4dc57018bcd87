import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardFan, FAN_ASPECT_RATIO } from '@/components/invitation/CardFan';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/constants/spacing';
import type { EventGroup } from '@/hooks/events/useEventsTab';
import { openOccasionPicker } from '@/hooks/navigation';
import { getEmptyArtworkHeight, getFittingWidth } from '@/lib/layout';

import { POSTER_ASPECT_RATIO } from './EventPoster';

export const EMPTY_FAN_DESIGN_ID = 'birthday-cake';
const SKELETON_MAX_WIDTH = 390;

const EMPTY_GROUP_TEXTS = {
  upcoming: {
    icon: CalendarHeart,
    title: 'Nothing coming up',
    message: 'Invitations you send show here until the event is over.',
  },
  drafts: { icon: PencilLine, title: 'No drafts', message: 'Start an invitation and it waits here until you send it.' },
  past: { icon: History, title: 'No past events', message: 'After an event, come here to say thanks or to reuse it.' },
} as const;

export function NoEventsView(): ReactElement {
  const { width, height } = useWindowDimensions();
  const fanBounds = { width: width - 2 * spacing.screen, height: getEmptyArtworkHeight(height) };
  return (
    <EmptyView
      artwork={<CardFan width={getFittingWidth(fanBounds, FAN_ASPECT_RATIO)} centerDesignId={EMPTY_FAN_DESIGN_ID} />}
      title="No events yet"
      message="Pick an occasion, add the details and text it to your people."
      action={{ label: 'Create an event', icon: Plus, onPress: openOccasionPicker }}
    />
  );
}

export function EmptyGroupView({ group, query }: { group: EventGroup; query: string | null }): ReactElement {
  const texts = query?.trim()
    ? {
        icon: SearchX,
        title: 'No matches',
        message: `Nothing here matches “${query.trim()}”. Try a title, an occasion or a place.`,
      }
    : EMPTY_GROUP_TEXTS[group];
  return <EmptyView {...texts} style={styles.emptyGroup} />;
}

export function EventsSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading your events" accessible style={styles.skeleton}>
      <Skeleton width="80%" height={sizes.buttonSmall} radius={radii.round} />
      <Skeleton radius={radii.card} style={styles.posterSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyGroup: { paddingTop: 2 * spacing.xxxl },
  skeleton: { gap: spacing.lg, maxWidth: SKELETON_MAX_WIDTH },
  posterSkeleton: { aspectRatio: POSTER_ASPECT_RATIO },
});
