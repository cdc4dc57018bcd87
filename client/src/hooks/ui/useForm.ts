import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';
import { getDeviceServices } from '@/device/services';

type FieldValues<Name extends string> = Record<Name, string>;
type FieldErrors<Name extends string> = Partial<Record<Name, string>>;

interface FormOptions<Name extends string> {
  initialValues: FieldValues<Name>;
  validators: Record<NoInfer<Name>, (value: string) => string | undefined>;
  /** Shows a server error that has no `fields` beside a field. */
  fieldNameByErrorCode?: Record<string, NoInfer<Name>>;
  onSubmit: (values: FieldValues<Name>) => Promise<void>;
}

export interface Form<Name extends string> {
  values: FieldValues<Name>;
  /** A failure that belongs to no field. */
  formError: string | undefined;
  isSubmitting: boolean;
  getFieldProps(name: Name): { value: string; error: string | undefined; onChangeText: (value: string) => void };
  validateField(name: Name): boolean;
  submit(): void;
  /** Sets `values` and submits them in one step. */
  submitValues(values: FieldValues<Name>): void;
}

/** A form of text fields that is validated on submit. A failure keeps every value. */
export function useForm<Name extends string>({
  initialValues,
  validators,
  fieldNameByErrorCode = {},
  onSubmit,
}: FormOptions<Name>): Form<Name> {
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors<Name>>({});
  const [formError, setFormError] = useState<string>();
  const fieldNames = Object.keys(validators) as Name[];
  const mutation = useMutation({
    mutationFn: (submittedValues: FieldValues<Name>) => onSubmit(submittedValues),
    onError: showSubmitError,
  });

  function setFieldError(name: Name, message: string | undefined): void {
    setFieldErrors((errors) => ({ ...errors, [name]: message }));
  }

  function showSubmitError(error: unknown): void {
    getDeviceServices().haptics.playFeedback('error');
    const name =
      error instanceof ApiError
        ? (fieldNames.find((fieldName) => fieldName === error.fields[0]?.field) ?? fieldNameByErrorCode[error.code])
        : undefined;
    if (name) setFieldError(name, getErrorMessage(error));
    else setFormError(getErrorMessage(error));
  }

  function validateValue(name: Name, value: string): boolean {
    const message = validators[name](value);
    setFieldError(name, message);
    return message === undefined;
  }

  function submitValues(submittedValues: FieldValues<Name>): void {
    if (mutation.isPending) return;
    setValues(submittedValues);
    setFormError(undefined);
    const results = fieldNames.map((name) => validateValue(name, submittedValues[name]));
    if (results.every(Boolean)) mutation.mutate(submittedValues);
  }

  return {
    values,
    formError,
    isSubmitting: mutation.isPending,
    getFieldProps: (name) => ({
      value: values[name],
      error: fieldErrors[name],
      onChangeText: (value) => {
        setValues((currentValues) => ({ ...currentValues, [name]: value }));
        setFieldError(name, undefined);
      },
    }),
    validateField: (name) => validateValue(name, values[name]),
    submit: () => submitValues(values),
    submitValues,
  };
}
