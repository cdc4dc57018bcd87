import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { useDateSuggestions, type DateSuggestion } from '@/hooks/editor/useDateSuggestions';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import type { Schedule } from '@/lib/dates/schedule';
import { editEvent } from '@/store/events';

interface DateSuggestionsProps {
  eventId: string;
  schedule: Schedule;
  now: Date;
}

export function DateSuggestions({ eventId, schedule, now }: DateSuggestionsProps): ReactElement {
  const { formatShortDateTime } = useDateFormat();
  const suggestions = useDateSuggestions(eventId, schedule, now);

  function applySuggestion({ startAt, endAt }: DateSuggestion): void {
    getDeviceServices().haptics.playFeedback('selection');
    editEvent(eventId, { startAt, endAt });
  }

  return (
    <View style={styles.suggestions}>
      {suggestions.map((suggestion) => {
        const dateTime = formatShortDateTime(suggestion.startAt, schedule.timezone);
        return (
          <Pressable
            key={suggestion.label}
            label={`${suggestion.label}, ${dateTime}`}
            onPress={() => applySuggestion(suggestion)}
            style={styles.suggestion}
          >
            <Text variant="smallStrong">{suggestion.label}</Text>
            <Text variant="caption" color="textSecondary">
              {dateTime}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.md },
  suggestion: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
