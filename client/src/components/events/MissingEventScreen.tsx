import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

/** For an event that the device does not have. Until the first sync has ended, it may still arrive. */
export function MissingEventScreen(): ReactElement {
  const hasAttemptedSync = useNetworkStore((state) => state.hasAttemptedSync);
  const isLoading = useIsSignedIn() && !hasAttemptedSync;

  return (
    <Screen header={isLoading && <Header />}>
      {isLoading ? (
        <SkeletonRows label="Loading the event" count={6} />
      ) : (
        <EmptyView
          icon={CalendarX}
          title="This event is gone"
          message="It was deleted, here or on another device."
          action={{ label: 'Back to Events', onPress: () => router.dismissTo('/events') }}
        />
      )}
    </Screen>
  );
}
