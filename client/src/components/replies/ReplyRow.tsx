import type { ReactElement } from 'react';

import type { GuestReply, Replies } from '@/api/types';
import { PersonRow } from '@/components/guests/PersonRow';
import { describeReply, formatStatus, hasReplied } from '@/lib/replies/replyText';
import { formatCount } from '@/lib/text';

import { StatusBadge } from './StatusBadge';

interface ReplyRowProps {
  guest: GuestReply;
  dishes: Replies['dishes'];
  onPress: (guest: GuestReply) => void;
}

export function ReplyRow({ guest, dishes, onPress }: ReplyRowProps): ReactElement {
  const details = [
    guest.likelyDuplicateOfId !== null && 'Possible duplicate',
    describeReply(guest, dishes),
    guest.status === 'waiting' && 'Opened',
    !hasReplied(guest) && guest.reminderCount > 0 && formatCount(guest.reminderCount, 'reminder'),
  ];
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <PersonRow
      person={guest}
      subtitle={subtitle || undefined}
      numberOfLines={2}
      accessibilityLabel={[guest.name, formatStatus(guest), subtitle].filter(Boolean).join(', ')}
      isTrailingWide
      trailing={<StatusBadge status={guest.status} partySize={guest.partySize} />}
      onPress={() => onPress(guest)}
    />
  );
}
