import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePersonForm } from '@/hooks/guests/usePersonForm';
import type { Person } from '@/lib/guests/person';
import type { PersonError, PersonInput } from '@/lib/guests/validatePerson';

import { PersonFields } from '../PersonFields';

interface CompleteContactSheetProps {
  input: PersonInput;
  errors: PersonError[];
  isOpen: boolean;
  onClose: () => void;
  onChoose: (person: Person) => void;
}

/** For a contact without a name, or without a usable phone or email. */
export function CompleteContactSheet({
  input,
  errors,
  isOpen,
  onClose,
  onChoose,
}: CompleteContactSheetProps): ReactElement {
  const form = usePersonForm(input, { initialErrors: errors });

  function submitContact(): void {
    const person = form.validate();
    if (!person) return;
    onChoose(person);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Check these details"
      subtitle="The contact on your device stays as it is"
      hasUnsavedChanges={form.isDirty}
      footer={<Button label="Select" onPress={submitContact} />}
    >
      <PersonFields form={form} onSubmit={submitContact} />
    </Sheet>
  );
}
