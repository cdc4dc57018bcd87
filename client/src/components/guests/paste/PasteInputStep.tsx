import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { sizes } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { parseGuestText } from '@/lib/guestImport/parseGuestText';
import type { ParseResult } from '@/lib/guestImport/types';
import { editPasteDraft, EMPTY_PASTE_DRAFT, usePasteDraftStore } from '@/store/pasteDrafts';
import type { PeopleTarget } from '@/store/people';
import { showToast } from '@/store/toast';

import { TargetScreen } from '../TargetScreen';

const PLACEHOLDER = 'Ann Lee, 202-555-0143\nBo Ruiz, bo@example.com';

function describeRefusal({ exceededLimit, guests, invalidEntries }: ParseResult): string | undefined {
  if (exceededLimit === 'text_size') return 'That’s too much text to read at once. Paste a part of the list';
  if (exceededLimit === 'guest_count') {
    return `That’s more than ${limits.guestCount.toLocaleString('en-US')} people. Paste a part of the list`;
  }
  return guests.length + invalidEntries.length === 0 ? 'There are no names, numbers or emails in this text' : undefined;
}

interface PasteInputStepProps {
  target: PeopleTarget;
  onParsed: (result: ParseResult) => void;
}

export function PasteInputStep({ target, onParsed }: PasteInputStepProps): ReactElement {
  const text = usePasteDraftStore((drafts) => drafts[target.id]?.text ?? '');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';

  function setText(nextText: string): void {
    setError(undefined);
    editPasteDraft(target.id, () => ({ text: nextText }));
  }

  function reviewText(pastedText: string): void {
    const result = parseGuestText(pastedText, getDeviceServices().locale.region);
    const refusal = describeRefusal(result);
    setError(refusal);
    if (!refusal) onParsed(result);
  }

  async function pasteFromClipboard(): Promise<void> {
    const clipboardText = await getDeviceServices().clipboard.getText();
    if (clipboardText.trim() === '') return setError('There’s nothing to paste. Copy your list first');
    // Text past the limit would freeze the field, and is still on the clipboard.
    if (clipboardText.length <= limits.pastedTextLength) setText(clipboardText);
    reviewText(clipboardText);
  }

  function clearText(): void {
    const draft = usePasteDraftStore.getState()[target.id] ?? EMPTY_PASTE_DRAFT;
    setError(undefined);
    editPasteDraft(target.id, () => EMPTY_PASTE_DRAFT);
    showToast('Text cleared', { action: { label: 'Undo', onPress: () => editPasteDraft(target.id, () => draft) } });
  }

  return (
    <TargetScreen
      target={target}
      header={
        <Header
          title="Paste a list"
          buttonVariant="wash"
          trailing={hasText && <TextLink label="Clear" onPress={clearText} />}
        />
      }
      footer={
        hasText ? (
          <Button label="Review" trailingIcon={ArrowRight} onPress={() => reviewText(text)} />
        ) : (
          <Button label="Paste from clipboard" icon={ClipboardPaste} onPress={pasteFromClipboard} />
        )
      }
    >
      <Text color="textOnWash">
        Copy names with numbers or emails from a note, a spreadsheet or the To line of an email. You’ll check everyone
        before they’re added.
      </Text>
      <TextField
        label="Your list"
        variant="card"
        placeholder={PLACEHOLDER}
        value={text}
        onChangeText={setText}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        inputStyle={styles.input}
      />
    </TargetScreen>
  );
}

const styles = StyleSheet.create({
  input: { height: sizes.fieldMultiline * 2.5 },
});
