import { type ReactElement, type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SheetAutoFocus } from '@/components/ui/SheetAutoFocus';
import { TextField } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import { useListNameField } from '@/hooks/guests/useListNameField';

interface ListNameSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed' | 'title' | 'subtitle'> {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  /** Drawn below the field, which then does not take the focus. */
  children?: ReactNode;
}

export function ListNameSheet({
  initialName = '',
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: ListNameSheetProps): ReactElement {
  const { validate, ...fieldProps } = useListNameField(initialName);
  const inputRef = useRef<TextInput>(null);

  function submitName(): void {
    const name = validate();
    if (name === null) return;
    onSubmit(name);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={fieldProps.value !== initialName}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      <TextField
        label="List name"
        placeholder="Family, Book club, Neighbors…"
        maxLength={limits.nameLength}
        ref={inputRef}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
        {...fieldProps}
      />
      {children || <SheetAutoFocus inputRef={inputRef} />}
    </Sheet>
  );
}
