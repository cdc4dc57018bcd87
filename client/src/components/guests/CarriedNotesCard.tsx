import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import type { CarriedNotes } from '@/hooks/guests/useCarriedNotes';
import { formatCount } from '@/lib/text';

interface CarriedNotesCardProps {
  notes: CarriedNotes;
  isReviewing: boolean;
  onReview: () => void;
}

export function CarriedNotesCard({ notes, isReviewing, onReview }: CarriedNotesCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="bodyStrong">
          {formatCount(notes.guests.length, 'personal note')} from last time
        </Text>
        <Text variant="small" color="textSecondary">
          Notes appear on the new invitation unless you change them.
        </Text>
      </View>
      <View style={styles.actions}>
        {isReviewing ? (
          <Button label="Keep these" variant="light" size="small" onPress={notes.keepAll} />
        ) : (
          <Button label="Review" accessibilityLabel="Review notes" variant="light" size="small" onPress={onReview} />
        )}
        <Button
          label="Clear all"
          accessibilityLabel="Clear all notes"
          variant="filled"
          size="small"
          onPress={notes.clearAll}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
