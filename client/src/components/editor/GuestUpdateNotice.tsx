import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { offerGuestUpdate } from '@/hooks/editor/offerGuestUpdate';
import { guestUpdateStore } from '@/store/guestUpdates';

/** Keeps "Tell your guests" within reach when a change of time or place was saved without a connection. */
export function GuestUpdateNotice({ eventId }: { eventId: string }): ReactElement | null {
  const changeDescription = guestUpdateStore.useRecords((records) => records[eventId]);
  if (changeDescription === undefined) return null;
  return (
    <Notice
      tone="maybe"
      icon={MessageCircle}
      message={`Your guests haven’t been told about the new ${changeDescription}.`}
      action={{ label: 'Tell them', onPress: () => void offerGuestUpdate(eventId, changeDescription) }}
    />
  );
}
