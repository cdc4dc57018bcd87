import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';

import { ButtonPair } from '@/components/ui/ButtonPair';
import { Sheet } from '@/components/ui/Sheet';
import { removePerson, savePerson } from '@/hooks/guests/peopleActions';
import { toPersonInput, usePersonForm } from '@/hooks/guests/usePersonForm';
import type { PeopleTarget, StoredPerson } from '@/store/people';

import { PersonFields } from './PersonFields';

interface EditPersonSheetProps {
  target: PeopleTarget;
  person: StoredPerson;
  isOpen: boolean;
  onClose: () => void;
}

export function EditPersonSheet({ target, person, isOpen, onClose }: EditPersonSheetProps): ReactElement {
  const hasJoinedByGroupLink = person.source === 'group';
  const form = usePersonForm(toPersonInput(person), { isContactRequired: !hasJoinedByGroupLink });
  const isRemovalRequested = useRef(false);

  function submitPerson(): void {
    const changes = form.validate();
    if (!changes) return;
    const errors = form.isDirty ? savePerson(target, person.id, changes) : [];
    if (errors.length > 0) form.setErrors(errors);
    else onClose();
  }

  function requestRemoval(): void {
    isRemovalRequested.current = true;
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => isRemovalRequested.current && void removePerson(target, person)}
      title={target.kind === 'event' ? 'Edit guest' : 'Edit person'}
      subtitle={hasJoinedByGroupLink ? 'Joined with the group link' : undefined}
      hasUnsavedChanges={form.isDirty}
      footer={
        <ButtonPair
          secondary={{ label: 'Remove', icon: Trash2, onPress: requestRemoval }}
          primary={{ label: 'Save', onPress: submitPerson }}
        />
      }
    >
      <PersonFields form={form} onSubmit={submitPerson} />
    </Sheet>
  );
}
