import { type ReactElement, type Ref, useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import type { PersonForm } from '@/hooks/guests/usePersonForm';
import type { PersonInput } from '@/lib/guests/validatePerson';

/** Autofill is off, since it would offer the host's own details. */
export const PERSON_FIELD_PROPS = {
  name: {
    label: 'Name',
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
    maxLength: limits.nameLength,
  },
  phone: { label: 'Phone', inputMode: 'tel', autoComplete: 'off' },
  email: { label: 'Email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' },
} as const satisfies Record<keyof PersonInput, Partial<TextFieldProps>>;

interface PersonFieldsProps {
  form: PersonForm;
  onSubmit: () => void;
  nameRef?: Ref<TextInput>;
}

export function PersonFields({ form, onSubmit, nameRef }: PersonFieldsProps): ReactElement {
  const phoneRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);

  const getFieldProps = (field: keyof PersonInput): TextFieldProps => ({
    ...PERSON_FIELD_PROPS[field],
    value: form.input[field],
    error: form.errors.find((error) => error.field === field)?.message,
    onChangeText: (value) => form.setField(field, value),
    returnKeyType: 'next',
    submitBehavior: 'submit',
  });

  return (
    <>
      <TextField {...getFieldProps('name')} ref={nameRef} onSubmitEditing={() => phoneRef.current?.focus()} />
      <TextField {...getFieldProps('phone')} ref={phoneRef} onSubmitEditing={() => emailRef.current?.focus()} />
      <TextField {...getFieldProps('email')} ref={emailRef} returnKeyType="done" onSubmitEditing={onSubmit} />
    </>
  );
}
