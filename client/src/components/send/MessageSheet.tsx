import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import type { SendMessage } from '@/hooks/send/useSendMessage';
import { getLengthError } from '@/lib/text';

interface MessageSheetProps {
  isOpen: boolean;
  message: SendMessage;
  hasLink: boolean;
  onClose: () => void;
}

export function MessageSheet({ isOpen, message, hasLink, onClose }: MessageSheetProps): ReactElement {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? message.text;

  function handleSave(): void {
    message.saveText(text);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setEditedText(null)}
      title="Your message"
      hasUnsavedChanges={text !== message.text}
      footer={<Button label="Save" onPress={handleSave} disabled={!!getLengthError(text, limits.sendMessageLength)} />}
    >
      <TextField
        label="Message"
        value={text}
        onChangeText={setEditedText}
        maxLength={limits.sendMessageLength}
        multiline
        hint={hasLink ? 'We add each guest’s name before it and their link after it.' : 'We add each guest’s name.'}
      />
      {text !== message.defaultText && (
        <TextLink label="Use the suggested wording" onPress={() => setEditedText(message.defaultText)} />
      )}
    </Sheet>
  );
}
