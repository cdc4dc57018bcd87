import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AvatarStack } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { limits } from '@/constants/limits';
import { summarizeNames } from '@/lib/guests/format';
import { getFirstGroup, type Recipient } from '@/lib/send/recipients';

interface GroupTextSheetProps {
  isOpen: boolean;
  /** Every pending recipient with a phone. */
  candidates: Recipient[];
  hasLink: boolean;
  onClose: () => void;
  onSend: (recipients: Recipient[]) => void;
}

export function GroupTextSheet({ isOpen, candidates, hasLink, onClose, onSend }: GroupTextSheetProps): ReactElement {
  const isConfirmed = useRef(false);
  const maxSize = limits.groupTextRecipientCount;
  const recipients = getFirstGroup(candidates, maxSize);
  const remainingCount = candidates.length - recipients.length;

  function handleConfirm(): void {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (isConfirmed.current) onSend(recipients);
    isConfirmed.current = false;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title="One group text"
      subtitle={
        remainingCount > 0 ? `A group holds up to ${maxSize} people, so ${remainingCount} more follow.` : undefined
      }
      footer={<Button label={`Text ${recipients.length} guests`} icon={MessagesSquare} onPress={handleConfirm} />}
    >
      <AvatarStack names={recipients.map(({ name }) => name)} maxVisibleCount={maxSize} />
      <Text>{summarizeNames(recipients, maxSize)}</Text>
      <View>
        <Row icon={Eye} hasIconTile title="Everyone sees each other’s numbers" />
        {hasLink && (
          <>
            <Row icon={Link} hasIconTile title="One link for all" subtitle="Guests enter their number to reply." />
            <Row
              icon={StickyNote}
              hasIconTile
              title="No personal notes"
              subtitle="Notes go only with a guest’s own link."
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
