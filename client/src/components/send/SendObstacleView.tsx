import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorView } from '@/components/ui/ErrorView';
import { limits } from '@/constants/limits';
import { openReplies, returnToStep } from '@/hooks/navigation';
import type { SendObstacle } from '@/hooks/send/useSendPreparation';

interface SendObstacleViewProps {
  eventId: string;
  obstacle: SendObstacle;
  /** Also opens sign-in or Unlock again. */
  onRetry: () => void;
}

export function SendObstacleView({ eventId, obstacle, onRetry }: SendObstacleViewProps): ReactElement {
  switch (obstacle.status) {
    case 'signedOut':
      return (
        <EmptyView
          icon={UserRound}
          title="Sign in to send"
          message="Your account is where the replies arrive. The draft is safe on this device."
          action={{ label: 'Sign in', onPress: onRetry }}
        />
      );
    case 'incomplete':
      return (
        <EmptyView
          icon={PencilLine}
          title="Almost ready"
          message={obstacle.message}
          action={{ label: 'Edit details', onPress: () => returnToStep(eventId, 'edit') }}
        />
      );
    case 'locked': {
      const isGuestLimit = obstacle.reason.kind === 'guests';
      return (
        <EmptyView
          icon={LockOpen}
          title={isGuestLimit ? `A free event holds ${limits.freeGuestCount} guests` : 'Your free event is sent'}
          message="Unlock All to send as many invitations as you like. This draft is saved."
          action={{ label: 'See Unlock All', onPress: onRetry }}
          secondaryAction={
            isGuestLimit ? { label: 'Edit guests', onPress: () => returnToStep(eventId, 'guests') } : undefined
          }
        />
      );
    }
    case 'ended':
      return (
        <EmptyView
          icon={CalendarCheck}
          title="This event has ended"
          message="Guests can no longer reply to it."
          action={{ label: 'See replies', onPress: () => openReplies(eventId) }}
        />
      );
    case 'deleted':
      return (
        <EmptyView
          icon={CalendarX}
          title="This event no longer exists"
          message="It has been deleted, so there is nothing to send."
          action={{ label: 'Back to Events', onPress: () => router.dismissTo('/events') }}
        />
      );
    case 'offline':
      return (
        <ErrorView
          title="Sending needs a connection"
          message="Everything is saved. We’ll carry on when you’re back online."
          onRetry={onRetry}
        />
      );
    case 'failed':
      return <ErrorView title="We couldn’t get this ready" message={obstacle.message} onRetry={onRetry} />;
  }
}
