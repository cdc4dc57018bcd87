import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { sizes, spacing } from '@/constants/spacing';
import { usePlaceSuggestions } from '@/hooks/editor/usePlaceSuggestions';
import { useEventSelector } from '@/hooks/events/useEvent';
import { editEvent } from '@/store/events';

import { EventTextField } from './EventTextField';

const MAX_SUGGESTION_WIDTH = 260;

export function PlaceField({ eventId }: { eventId: string }): ReactElement {
  const place = useEventSelector(eventId, (fields) => fields.place) ?? '';
  const suggestions = usePlaceSuggestions(eventId, place);

  return (
    <View style={styles.field}>
      <EventTextField
        eventId={eventId}
        name="place"
        variant="card"
        icon={MapPin}
        multiline
        scrollEnabled={false}
        placeholder="Address or venue"
        autoCapitalize="words"
        inputStyle={styles.input}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion.trim().replace(/\s*\n\s*/g, ', ')}
              icon={RotateCcwClock}
              onPress={() => editEvent(eventId, { place: suggestion })}
              style={styles.suggestion}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { minHeight: sizes.buttonSmall },
  suggestions: { gap: spacing.sm },
  suggestion: { maxWidth: MAX_SUGGESTION_WIDTH },
});
