import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogIn from 'lucide-react-native/icons/log-in';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { MissingEventScreen } from '@/components/events/MissingEventScreen';
import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorView } from '@/components/ui/ErrorView';
import { Header } from '@/components/ui/Header';
import { Skeleton } from '@/components/ui/Skeleton';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { radii, spacing } from '@/constants/spacing';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useEventListing } from '@/hooks/events/useEventListings';
import { useReplies } from '@/hooks/replies/useReplies';
import { useThankYou } from '@/hooks/thankYou/useThankYouComposer';
import { getOccasion } from '@/lib/catalog';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

import { ThankYouComposer } from './ThankYouComposer';

const SKELETON_CARD_HEIGHT = 236;
const SKELETON_FIELD_HEIGHT = 116;

export function ThankYouScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useEventListing(eventId);
  const card = useThankYou(eventId);
  const replies = useReplies(eventId);
  const isSignedIn = useIsSignedIn();
  const hasAttemptedSync = useNetworkStore((state) => state.hasAttemptedSync);

  if (!event && (hasAttemptedSync || !isSignedIn)) return <MissingEventScreen />;
  if (event?.status === 'past' && card.data && replies.data?.guests.length) {
    return <ThankYouComposer event={event} card={card.data} guests={replies.data.guests} />;
  }

  function renderPlaceholder(): ReactElement {
    const error = card.error ?? replies.error;
    if (event && event.status !== 'past') {
      return (
        <EmptyView
          icon={CalendarClock}
          title="Party first"
          message="You can send a thank-you card once this event has ended."
        />
      );
    }
    if (replies.data?.guests.length === 0) {
      return (
        <EmptyView
          icon={Users}
          title="Nobody to thank"
          message="This event has no guests. A card goes to each guest’s own link."
        />
      );
    }
    if (!isSignedIn) {
      return (
        <EmptyView
          icon={LogIn}
          title="Sign in to say thanks"
          message="Your session has ended. What you wrote is kept."
          action={{ label: 'Sign in', onPress: requestSignIn }}
        />
      );
    }
    if (error) {
      return (
        <ErrorView
          message={getErrorMessage(error)}
          isRetrying={card.isFetching}
          onRetry={() => Promise.all([card.refetch(), replies.refetch()])}
        />
      );
    }
    return <ComposerSkeleton />;
  }

  return (
    <OccasionScreen
      occasion={event && getOccasion(event.occasionId)}
      header={<Header title="Say thanks" buttonVariant="wash" />}
    >
      {renderPlaceholder()}
    </OccasionScreen>
  );
}

function ComposerSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading the card" accessible style={styles.skeleton}>
      <Skeleton style={styles.card} />
      <Skeleton radius={radii.card} style={styles.field} />
      <Skeleton radius={radii.card} style={styles.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  card: { alignSelf: 'center', height: SKELETON_CARD_HEIGHT, aspectRatio: CARD_ASPECT_RATIO },
  field: { height: SKELETON_FIELD_HEIGHT },
});
