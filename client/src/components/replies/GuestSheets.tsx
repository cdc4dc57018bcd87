import Link from 'lucide-react-native/icons/link';
import Merge from 'lucide-react-native/icons/merge';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import type { GuestReply, Replies } from '@/api/types';
import { PeopleSelectList } from '@/components/guests/PeopleSelectList';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { sizes } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { openSend } from '@/hooks/navigation';
import { copyGuestLink, mergeGuest, removeGuest } from '@/hooks/replies/guestActions';
import type { EventListing } from '@/lib/events/eventListing';
import { formatContact } from '@/lib/guests/format';
import { describeReply, formatStatus, hasReplied } from '@/lib/replies/replyText';

import { RecordReplySheet } from './RecordReplySheet';

interface GuestSheetsProps {
  event: EventListing;
  replies: Replies;
  guest: GuestReply;
  isOpen: boolean;
  onClose: () => void;
}

/** A guest's menu, and the reply and merge sheets that it leads to. */
export function GuestSheets({ event, replies, guest, isOpen, onClose }: GuestSheetsProps): ReactElement {
  const [nextSheet, setNextSheet] = useState<'reply' | 'merge' | null>(null);
  const likelyOriginal = replies.guests.find(({ id }) => id === guest.likelyDuplicateOfId);
  const isUnsent = guest.status === 'unsent';

  const actions: (SheetAction | false)[] = [
    likelyOriginal !== undefined && {
      label: `Merge with ${likelyOriginal.name}`,
      description: 'This looks like the same person',
      icon: Merge,
      onPress: () => void mergeGuest(event.id, guest, likelyOriginal),
    },
    {
      label: hasReplied(guest) ? 'Change their reply' : 'Record a reply',
      icon: PencilLine,
      onPress: () => setNextSheet('reply'),
    },
    event.status === 'sent' && {
      label: isUnsent ? 'Send the invitation' : 'Send it again',
      icon: Send,
      onPress: () => openSend(event.id, 'resend', [guest.id]),
    },
    { label: 'Copy their link', icon: Link, onPress: () => void copyGuestLink(event.id, guest) },
    guest.source === 'group' &&
      replies.guests.length > 1 && {
        label: 'Merge with another guest',
        icon: Merge,
        onPress: () => setNextSheet('merge'),
      },
    {
      label: 'Remove guest',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => void removeGuest(event.id, guest.id),
    },
  ];
  const statusLine = [formatStatus(guest), formatContact(guest, getDeviceServices().locale.region)]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={guest.name}
        subtitle={[statusLine, describeReply(guest, replies.dishes)].filter(Boolean).join('\n')}
        leading={<Avatar name={guest.name} size={sizes.row} />}
        actions={actions.filter((action) => action !== false)}
      />
      <RecordReplySheet
        eventId={event.id}
        guest={guest}
        dishes={event.potluck ? replies.dishes : []}
        isOpen={nextSheet === 'reply'}
        onClose={() => setNextSheet(null)}
      />
      <MergeSheet
        event={event}
        replies={replies}
        guest={guest}
        isOpen={nextSheet === 'merge'}
        onClose={() => setNextSheet(null)}
      />
    </>
  );
}

function MergeSheet({ event, replies, guest, isOpen, onClose }: GuestSheetsProps): ReactElement {
  const [original, setOriginal] = useState<GuestReply | null>(null);

  function selectOriginal(selected: GuestReply): void {
    setOriginal(selected);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => original && void mergeGuest(event.id, guest, original)}
      title={`Who is ${guest.name}?`}
      subtitle="Pick the guest who is the same person"
      isFullHeight
      footer={<Button label="Cancel" variant="outline" onPress={onClose} />}
    >
      <PeopleSelectList
        people={replies.guests.filter(({ id }) => id !== guest.id)}
        selectedIds={new Set(original ? [original.id] : [])}
        onChange={() => setOriginal(null)}
        onSelect={selectOriginal}
        hasSelectAll={false}
      />
    </Sheet>
  );
}
