import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { formatPeopleCount } from '@/hooks/guests/peopleActions';
import { useAddPeople } from '@/hooks/guests/useAddPeople';
import { useAddressBook } from '@/hooks/guests/useAddressBook';
import type { PeopleTarget } from '@/store/people';

import { AddPersonSheet } from '../AddPersonSheet';
import { TargetScreen } from '../TargetScreen';
import { ContactAccessView } from './ContactAccessView';
import { ContactPicker, type ContactSelection } from './ContactPicker';

export function ContactsScreen({ target }: { target: PeopleTarget }): ReactElement {
  const addressBook = useAddressBook();
  const addPeople = useAddPeople(target, 'contacts');
  const [selection, setSelection] = useState<ContactSelection>(new Map());
  const [isAddingByHand, setIsAddingByHand] = useState(false);
  const { state } = addressBook;
  const hasContacts = state.status === 'ready' && state.contacts.length > 0;
  const openAddSheet = (): void => setIsAddingByHand(true);

  return (
    <>
      <TargetScreen
        target={target}
        isScrollable={!hasContacts}
        header={
          <Header
            title="Contacts"
            buttonVariant="wash"
            trailing={
              hasContacts && <IconButton icon={UserPlus} label="Add by hand" variant="wash" onPress={openAddSheet} />
            }
          />
        }
        footer={
          selection.size > 0 && (
            <Button
              label={`Add ${formatPeopleCount(selection.size, target.kind)}`}
              onPress={() => void addPeople([...selection.values()])}
            />
          )
        }
      >
        {hasContacts ? (
          <ContactPicker
            target={target}
            contacts={state.contacts}
            selection={selection}
            onChange={setSelection}
            header={
              state.isLimited && (
                <Notice
                  icon={Lock}
                  message="Festoon sees only the contacts you shared."
                  action={{ label: 'Share more', onPress: addressBook.extendAccess }}
                />
              )
            }
          />
        ) : (
          <ContactAccessView addressBook={addressBook} onAddByHand={openAddSheet} />
        )}
      </TargetScreen>
      <AddPersonSheet target={target} isOpen={isAddingByHand} onClose={() => setIsAddingByHand(false)} />
    </>
  );
}
