import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Sheet } from '@/components/ui/Sheet';
import { SheetAutoFocus } from '@/components/ui/SheetAutoFocus';
import { TextField } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import { getFirstName } from '@/lib/guests/format';
import { getLengthError } from '@/lib/text';
import { updatePerson, type PeopleTarget, type StoredPerson } from '@/store/people';
import { showToast } from '@/store/toast';

interface NoteSheetProps {
  target: PeopleTarget;
  guest: StoredPerson;
  isOpen: boolean;
  onClose: () => void;
}

export function NoteSheet({ target, guest, isOpen, onClose }: NoteSheetProps): ReactElement {
  const savedNote = guest.note ?? '';
  const [note, setNote] = useState(savedNote);
  const inputRef = useRef<TextInput>(null);
  const firstName = getFirstName(guest.name);

  function saveNote(): void {
    updatePerson(target, guest.id, { note: note.trim() });
    onClose();
  }

  function deleteNote(): void {
    updatePerson(target, guest.id, { note: '' });
    onClose();
    showToast('Note deleted', {
      action: { label: 'Undo', onPress: () => updatePerson(target, guest.id, { note: savedNote }) },
    });
  }

  const saveButton = { label: 'Save note', onPress: saveNote, disabled: !!getLengthError(note, limits.noteLength) };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`A note for ${firstName}`}
      subtitle="Shown only on their own invitation"
      leading={<Avatar name={guest.name} />}
      hasUnsavedChanges={note !== savedNote}
      footer={
        savedNote ? (
          <ButtonPair secondary={{ label: 'Delete note', onPress: deleteNote }} primary={saveButton} />
        ) : (
          <Button {...saveButton} />
        )
      }
    >
      <TextField
        label="Personal note"
        placeholder="It wouldn’t be the same without you!"
        value={note}
        onChangeText={setNote}
        maxLength={limits.noteLength}
        textVariant="note"
        multiline
        ref={inputRef}
      />
      <SheetAutoFocus inputRef={inputRef} />
    </Sheet>
  );
}
