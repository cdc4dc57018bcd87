import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { returnToStep } from '@/hooks/navigation';
import { eventStore } from '@/store/events';

interface SendNoticesProps {
  eventId: string;
  isMessageOutdated: boolean;
  /** A pending guest has a phone, and the device cannot text. */
  isTextingBlocked: boolean;
  onEditMessage: () => void;
}

export function SendNotices(props: SendNoticesProps): ReactElement {
  const { eventId, isMessageOutdated, isTextingBlocked, onEditMessage } = props;
  const hasHeldEdits = eventStore.useRecords((records) => Boolean(records[eventId]?.heldEdits));
  return (
    <>
      {hasHeldEdits && (
        <Notice
          tone="maybe"
          message="Guests won’t see your latest edits until you save them."
          action={{ label: 'Review', onPress: () => returnToStep(eventId, 'edit') }}
        />
      )}
      {isMessageOutdated && (
        <Notice
          tone="maybe"
          message="The event has changed since you wrote this message."
          action={{ label: 'Check', onPress: onEditMessage }}
        />
      )}
      {isTextingBlocked && (
        <Notice icon={MessageCircleOff} message="This device can’t text, so share through another app instead." />
      )}
    </>
  );
}
