import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ButtonPair } from '@/components/ui/ButtonPair';
import { Sheet } from '@/components/ui/Sheet';
import { SheetAutoFocus } from '@/components/ui/SheetAutoFocus';
import { addPeople, requiresUnlock } from '@/hooks/guests/peopleActions';
import { EMPTY_PERSON_INPUT, usePersonForm } from '@/hooks/guests/usePersonForm';
import type { Person } from '@/lib/guests/person';
import type { PeopleTarget } from '@/store/people';

import { PersonFields } from './PersonFields';

interface AddPersonSheetProps {
  target: PeopleTarget;
  isOpen: boolean;
  onClose: () => void;
}

/** What was typed stays in the form until it is saved, also when the sheet or the Unlock screen is dismissed. */
export function AddPersonSheet({ target, isOpen, onClose }: AddPersonSheetProps): ReactElement {
  const form = usePersonForm(EMPTY_PERSON_INPUT);
  const nameRef = useRef<TextInput>(null);
  const pendingPerson = useRef<Person | null>(null);
  const isEvent = target.kind === 'event';

  async function savePerson(person: Person): Promise<void> {
    if (await addPeople(target, [person], 'manual')) form.reset();
  }

  function submitPerson(isAddingAnother: boolean): void {
    const person = form.validate();
    if (!person) return;
    // The Unlock screen would open under the sheet, so it waits until the sheet has closed.
    if (isAddingAnother && !requiresUnlock(target, person)) {
      void savePerson(person);
      nameRef.current?.focus();
    } else {
      pendingPerson.current = person;
      onClose();
    }
  }

  function savePendingPerson(): void {
    if (pendingPerson.current) void savePerson(pendingPerson.current);
    pendingPerson.current = null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={savePendingPerson}
      title={isEvent ? 'Add a guest' : 'Add a person'}
      subtitle="A name, with a phone number or an email"
      footer={
        <ButtonPair
          secondary={{
            label: 'Add another',
            accessibilityLabel: 'Save and add another',
            onPress: () => submitPerson(true),
          }}
          primary={{ label: isEvent ? 'Add guest' : 'Add to list', onPress: () => submitPerson(false) }}
        />
      }
    >
      <PersonFields form={form} nameRef={nameRef} onSubmit={() => submitPerson(false)} />
      <SheetAutoFocus inputRef={nameRef} />
    </Sheet>
  );
}
