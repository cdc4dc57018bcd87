import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuestReply } from '@/api/types';
import { PeopleSelectList } from '@/components/guests/PeopleSelectList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/spacing';

interface RecipientsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  guests: GuestReply[];
  recipients: GuestReply[];
  onChange: (guestIds: ReadonlySet<string>) => void;
}

const DESCRIPTION_BY_STATUS: Record<GuestReply['status'], string> = {
  yes: 'Said yes',
  maybe: 'Said maybe',
  no: 'Couldn’t come',
  waiting: 'Didn’t reply',
  unopened: 'Didn’t reply',
  unsent: 'Wasn’t sent the invitation',
};

export function RecipientsSheet({ isOpen, onClose, guests, recipients, onChange }: RecipientsSheetProps): ReactElement {
  const selectedIds = new Set(recipients.map(({ id }) => id));

  function renderGroupChip(label: string, members: GuestReply[]): ReactElement {
    const isSelected = members.length === selectedIds.size && members.every(({ id }) => selectedIds.has(id));
    return (
      <Chip
        label={label}
        count={members.length}
        isSelected={isSelected && members.length > 0}
        disabled={members.length === 0}
        onPress={() => onChange(new Set(members.map(({ id }) => id)))}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Who to thank"
      isFullHeight
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View style={styles.groups}>
        {renderGroupChip(
          'Those who came',
          guests.filter(({ status }) => status === 'yes'),
        )}
        {renderGroupChip('Everyone', guests)}
      </View>
      <PeopleSelectList
        people={guests}
        selectedIds={selectedIds}
        onChange={onChange}
        getSubtitle={(guest) => (guest.thankedAt ? 'Already thanked' : DESCRIPTION_BY_STATUS[guest.status])}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
