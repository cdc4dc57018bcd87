import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { EventTextField } from './EventTextField';
import { WordingSuggestions } from './WordingSuggestions';

interface MessageFieldProps {
  eventId: string;
  suggestedMessages: string[];
}

export function MessageField({ eventId, suggestedMessages }: MessageFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <EventTextField
        eventId={eventId}
        name="message"
        variant="card"
        icon={PenLine}
        multiline
        scrollEnabled={false}
        placeholder="What should your guests know?"
      />
      <WordingSuggestions eventId={eventId} messages={suggestedMessages} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
