import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useEventSelector } from '@/hooks/events/useEvent';
import { TEXT_FIELDS, type TextFieldName } from '@/lib/editor/eventErrors';
import { editEvent } from '@/store/events';

interface EventTextFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'maxLength'> {
  eventId: string;
  name: TextFieldName;
  formatText?: (text: string) => string;
}

/** Subscribes to one field of an event, so that a keystroke re-renders no other field. */
export function EventTextField({ eventId, name, formatText, ...fieldProps }: EventTextFieldProps): ReactElement {
  const value = useEventSelector(eventId, (fields) => fields[name]) ?? '';
  return (
    <TextField
      {...TEXT_FIELDS[name]}
      value={value}
      onChangeText={(text) => editEvent(eventId, { [name]: formatText?.(text) ?? text })}
      {...fieldProps}
    />
  );
}
