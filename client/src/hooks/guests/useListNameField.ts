import { useState } from 'react';

import { limits } from '@/constants/limits';
import { normalizeName } from '@/lib/guests/normalizeText';
import { getLengthError } from '@/lib/text';

interface ListNameField {
  value: string;
  error: string | undefined;
  onChangeText: (value: string) => void;
  /** Returns the name to save, or shows the error and returns null. */
  validate: () => string | null;
}

export function useListNameField(initialName = ''): ListNameField {
  const [value, setValue] = useState(initialName);
  const [error, setError] = useState<string>();
  return {
    value,
    error,
    onChangeText(nextValue) {
      setValue(nextValue);
      setError(undefined);
    },
    validate() {
      const name = normalizeName(value);
      const message = name === '' ? 'Give the list a name' : getLengthError(name, limits.nameLength);
      setError(message);
      return message ? null : name;
    },
  };
}
