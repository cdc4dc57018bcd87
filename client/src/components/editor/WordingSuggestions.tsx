import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useEventSelector } from '@/hooks/events/useEvent';
import { editEvent, getEventFields } from '@/store/events';

interface WordingSuggestionsProps {
  eventId: string;
  messages: string[];
}

/** Undo restores the host's own message, however many suggestions were tried since, until a suggestion is edited. */
export function WordingSuggestions({ eventId, messages }: WordingSuggestionsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [replacedMessage, setReplacedMessage] = useState<string | null>(null);
  const isSuggestionInUse = useEventSelector(eventId, ({ message }) => messages.includes(message));

  function applySuggestion(message: string): void {
    if (!isSuggestionInUse) setReplacedMessage(getEventFields(eventId)?.message ?? '');
    editEvent(eventId, { message });
    setIsOpen(false);
  }

  return (
    <View style={styles.actions}>
      <Chip label="Suggest wording" icon={Sparkles} onPress={() => setIsOpen(true)} />
      {isSuggestionInUse && replacedMessage !== null && (
        <Chip label="Undo" icon={Undo2} onPress={() => editEvent(eventId, { message: replacedMessage })} />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Suggested wording"
        subtitle="Pick one and make it yours. You can undo it."
      >
        <View style={styles.messages}>
          {messages.map((message) => (
            <Pressable key={message} label={message} onPress={() => applySuggestion(message)} style={styles.message}>
              <Text variant="invitationBody">{message}</Text>
            </Pressable>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  messages: { gap: spacing.md },
  message: { padding: spacing.lg, borderRadius: radii.tile, backgroundColor: colors.field },
});
