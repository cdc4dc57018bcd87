import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuestReply } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { sizes, spacing } from '@/constants/spacing';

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

  function toggleGuest(guestId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(guestId)) nextIds.add(guestId);
    onChange(nextIds);
  }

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

  function renderGuest({ item: guest }: { item: GuestReply }): ReactElement {
    const isSelected = selectedIds.has(guest.id);
    return (
      <Row
        role="checkbox"
        aria-checked={isSelected}
        title={guest.name}
        subtitle={guest.thankedAt ? 'Already thanked' : DESCRIPTION_BY_STATUS[guest.status]}
        leading={<Avatar name={guest.name} />}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => toggleGuest(guest.id)}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Who to thank"
      subtitle={`${recipients.length} of ${guests.length} selected`}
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
      <BottomSheetFlatList
        data={guests}
        extraData={recipients}
        keyExtractor={(guest: GuestReply) => guest.id}
        renderItem={renderGuest}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Clears the sheet's footer, which floats over the list.
  list: { paddingBottom: 2 * sizes.button },
});
