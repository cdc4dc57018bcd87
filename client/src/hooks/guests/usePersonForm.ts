import { useState } from 'react';

import { getDeviceServices } from '@/device/services';
import type { Person } from '@/lib/guests/person';
import { formatPhone } from '@/lib/guests/phone';
import { validatePerson, type PersonError, type PersonInput } from '@/lib/guests/validatePerson';

export const EMPTY_PERSON_INPUT: PersonInput = { name: '', phone: '', email: '' };

export interface PersonForm {
  input: PersonInput;
  errors: PersonError[];
  isDirty: boolean;
  setField: (field: keyof PersonInput, value: string) => void;
  setErrors: (errors: PersonError[]) => void;
  /** Returns the normalized person, or shows the errors and returns null. */
  validate: () => Required<Person> | null;
  reset: () => void;
}

export function toPersonInput({ name, phone, email }: Person): PersonInput {
  return { name, phone: phone ? formatPhone(phone, getDeviceServices().locale.region) : '', email: email ?? '' };
}

interface PersonFormOptions {
  isContactRequired?: boolean;
  initialErrors?: PersonError[];
}

export function usePersonForm(
  initialInput: PersonInput,
  { isContactRequired = true, initialErrors = [] }: PersonFormOptions = {},
): PersonForm {
  const [input, setInput] = useState(initialInput);
  const [errors, setErrors] = useState(initialErrors);

  return {
    input,
    errors,
    setErrors,
    isDirty:
      input.name !== initialInput.name || input.phone !== initialInput.phone || input.email !== initialInput.email,
    setField(field, value) {
      setInput((current) => ({ ...current, [field]: value }));
      setErrors((current) =>
        current.filter((error) => (error.reason === 'missing_contact' ? field === 'name' : error.field !== field)),
      );
    },
    validate() {
      const { locale, haptics } = getDeviceServices();
      const validation = validatePerson(input, locale.region, isContactRequired);
      setErrors(validation.errors);
      if (!validation.person) haptics.playFeedback('error');
      return validation.person;
    },
    reset() {
      setInput(initialInput);
      setErrors([]);
    },
  };
}
