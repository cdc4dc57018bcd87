import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import type { EntryToFix } from '@/lib/guestImport/reviewPaste';
import type { PersonInput } from '@/lib/guests/validatePerson';

import { PERSON_FIELD_PROPS } from '../PersonFields';

const MAX_TITLE_LENGTH = 80;

interface EntryToFixCardProps {
  item: EntryToFix;
  onChange: (input: PersonInput) => void;
  onToggleSkip: () => void;
}

export function EntryToFixCard({ item, onChange, onToggleSkip }: EntryToFixCardProps): ReactElement {
  const { entry, input, errors, person, isSkipped } = item;
  const title = (entry.input.name || entry.text).slice(0, MAX_TITLE_LENGTH);
  // The fields follow the original errors, so that one does not disappear while it is being typed in.
  const hasNoContact = entry.input.phone === '' && entry.input.email === '';
  const fields = entry.errors.map(({ field }) => field);
  const errorMessage = (field: keyof PersonInput): string | undefined =>
    errors.find((error) => error.field === field)?.message;

  function changeContact(value: string): void {
    const isEmail = /[@\p{L}]/u.test(value);
    onChange({ ...input, phone: isEmail ? '' : value, email: isEmail ? value : '' });
  }

  function renderField(field: keyof PersonInput): ReactElement {
    // One field takes either kind of contact when the entry has no other.
    const isOnlyContact = field !== 'name' && (entry.input.phone === '' || entry.input.email === '');
    const label = isOnlyContact ? 'Phone or email' : PERSON_FIELD_PROPS[field].label;
    return (
      <TextField
        key={field}
        {...PERSON_FIELD_PROPS[hasNoContact && field === 'phone' ? 'email' : field]}
        label={`${label} for ${title}`}
        isLabelHidden
        placeholder={label}
        value={isOnlyContact ? input.phone || input.email : input[field]}
        error={isOnlyContact ? (errorMessage('phone') ?? errorMessage('email')) : errorMessage(field)}
        onChangeText={isOnlyContact ? changeContact : (value) => onChange({ ...input, [field]: value })}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyMedium" color={isSkipped ? 'textSecondary' : 'text'} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {isSkipped && <Badge label="Skipped" />}
        {!isSkipped && person && <Badge label="Ready" tone="yes" icon={Check} />}
        <TextLink
          label={isSkipped ? 'Undo' : 'Skip'}
          accessibilityLabel={`${isSkipped ? 'Undo skipping' : 'Skip'} ${title}`}
          isMuted
          onPress={onToggleSkip}
        />
      </View>
      {!isSkipped && <View style={styles.fields}>{fields.map(renderField)}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, marginBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  fields: { gap: spacing.md, paddingBottom: spacing.md },
});
