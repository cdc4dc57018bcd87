import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { Guest } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { saveNewList } from '@/hooks/guests/listActions';
import { addPeople, formatPeopleCount } from '@/hooks/guests/peopleActions';
import { useLists } from '@/hooks/guests/useLists';
import { formatCount } from '@/lib/text';
import { showToast } from '@/store/toast';

import { ListNameSheet } from './ListNameSheet';

interface SaveToListSheetProps {
  guests: Guest[];
  isOpen: boolean;
  onClose: () => void;
}

export function SaveToListSheet({ guests, isOpen, onClose }: SaveToListSheetProps): ReactElement {
  const lists = useLists();
  const people = useMemo(() => guests.filter(({ phone, email }) => phone ?? email), [guests]);
  const omittedCount = guests.length - people.length;
  const omission = omittedCount > 0 ? ` Leaves out ${omittedCount} with no phone or email.` : '';

  function createList(name: string): void {
    if (saveNewList(name, people)) showToast(`Saved as ${name}`, { tone: 'success' });
  }

  function addToList(listId: string): void {
    onClose();
    void addPeople({ kind: 'list', id: listId }, people, 'list');
  }

  return (
    <ListNameSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Save for next time"
      subtitle={`${formatCount(people.length, 'guest')}, without their notes.${omission}`}
      submitLabel="Save as a new list"
      onSubmit={createList}
    >
      {lists.length > 0 && (
        <View>
          <SectionLabel label="Or add them to" />
          {lists.map(({ id, name, entries }) => (
            <Row
              key={id}
              title={name}
              subtitle={formatPeopleCount(entries.length, 'list')}
              accessibilityLabel={`Add to ${name}`}
              icon={Bookmark}
              hasIconTile
              trailing={<Icon icon={Plus} />}
              onPress={() => addToList(id)}
            />
          ))}
        </View>
      )}
    </ListNameSheet>
  );
}
