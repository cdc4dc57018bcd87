import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { EdgeFade } from '@/components/ui/EdgeFade';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorView } from '@/components/ui/ErrorView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { sizes, spacing } from '@/constants/spacing';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useEventListings } from '@/hooks/events/useEventListings';
import { openEvent, openOccasionPicker } from '@/hooks/navigation';
import { useClaimHaptics } from '@/hooks/replies/useClaimHaptics';
import { useReplies } from '@/hooks/replies/useReplies';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { getDesign, getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

import { ArtworkBackdrop } from './ArtworkBackdrop';
import { EventSwitcher } from './EventSwitcher';
import { NO_REPLIES_DESIGN_ID, NoRepliesArtwork } from './NoRepliesArtwork';
import { RepliesView } from './RepliesView';
import { Scoreboard } from './Scoreboard';

const BACKDROP_HEIGHT = 215;
const BACKDROP_FADE_DISTANCE = 80;

/** Shows `eventId`, or else the next event, or else the latest past one. */
export function RepliesScreen({ eventId }: { eventId: string | undefined }): ReactElement {
  const { upcoming, drafts, past } = useEventListings();
  const events = [...upcoming, ...past];
  // An event that was just sent stays a draft until its sent records are uploaded.
  const draftsWithLinks = drafts.filter(({ hasLinks }) => hasLinks);
  const event = [...events, ...draftsWithLinks].find(({ id }) => id === eventId) ?? events[0];
  return event ? <EventReplies event={event} events={events} /> : <NoSentEvents draft={drafts[0]} />;
}

function EventReplies({ event, events }: { event: EventListing; events: EventListing[] }): ReactElement {
  const { data: replies, error, refetch, isFetching } = useReplies(event.id);
  const { mode, fold } = useLayoutMode();
  const { top } = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const scrollOffset = useSharedValue(0);
  const scrollProgress = useDerivedValue(() => Math.min(1, Math.max(0, scrollOffset.get()) / BACKDROP_FADE_DISTANCE));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - scrollProgress.get(),
  }));
  const edgeFadeStyle = useAnimatedStyle(() => ({ opacity: scrollProgress.get() }));
  useClaimHaptics(event.id, replies);
  useEffect(() => scrollOffset.set(0), [event.id, mode, scrollOffset]);

  if (replies && mode === 'tabletop' && fold) return <Scoreboard event={event} replies={replies} fold={fold} />;

  function renderContent(): ReactElement {
    if (replies) {
      return (
        <RepliesView
          key={event.id}
          event={event}
          replies={replies}
          onRefresh={refetch}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        />
      );
    }
    if (!isSignedIn) return <SignInView />;
    if (error)
      return (
        <ErrorView
          title="Replies didn’t load"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
          isRetrying={isFetching}
        />
      );
    return <RepliesSkeleton />;
  }

  return (
    <Screen
      isScrollable={false}
      maxWidth={sizes.gridMaxWidth}
      header={<EventSwitcher event={event} events={events} onSelect={(eventId) => router.setParams({ eventId })} />}
      background={
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <ArtworkBackdrop event={event} height={top + BACKDROP_HEIGHT} />
        </Animated.View>
      }
    >
      {replies && <SessionExpiredNotice message="Sign in again to see new replies." style={styles.notice} />}
      {renderContent()}
      <Animated.View style={[styles.edgeFade, edgeFadeStyle]}>
        <EdgeFade edge="top" />
      </Animated.View>
    </Screen>
  );
}

function NoSentEvents({ draft }: { draft: EventListing | undefined }): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasAttemptedSync = useNetworkStore((state) => state.hasAttemptedSync);
  const isBesideFold = useLayoutMode().mode === 'book';
  const action = draft
    ? { label: 'Finish your draft', onPress: () => openEvent(draft) }
    : { label: 'Create an event', icon: Plus, onPress: openOccasionPicker };
  return (
    <OccasionScreen
      hasTabBar
      occasion={getOccasion(getDesign(NO_REPLIES_DESIGN_ID).occasionId)}
      maxWidth={isBesideFold ? undefined : sizes.gridMaxWidth}
      header={<Header title="Replies" titleVariant="large" />}
    >
      {isSignedIn && !hasAttemptedSync ? (
        <SkeletonRows label="Loading replies" />
      ) : (
        <EmptyView
          artwork={<NoRepliesArtwork />}
          title="No replies yet"
          message="Send an invitation to see who’s coming and what they’ll bring."
          action={action}
        />
      )}
    </OccasionScreen>
  );
}

function SignInView(): ReactElement {
  const action = { label: 'Sign in', onPress: () => void requestSignIn('sync') };
  return (
    <EmptyView
      icon={MailOpen}
      title="Sign in again"
      message="You were signed out. Sign in to see the latest replies."
      action={action}
    />
  );
}

function RepliesSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="60%" height={2 * spacing.xxxl} />
      <Skeleton height={spacing.sm} />
      <Skeleton height={sizes.iconTile} />
      <SkeletonRows label="Loading replies" />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeFade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  notice: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  skeleton: {
    gap: spacing.md,
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xxxl,
  },
});
