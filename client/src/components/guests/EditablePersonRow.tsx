import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NoteSlip } from '@/components/ui/NoteSlip';
import { sizes, spacing } from '@/constants/spacing';
import type { StoredPerson } from '@/store/people';

import { PersonRow } from './PersonRow';

/** Below this width, in points of unscaled text, the labelled note button would crowd the name. */
const MIN_LABELLED_BUTTON_WIDTH = 360;

interface EditablePersonRowProps {
  person: StoredPerson;
  onEdit: (person: StoredPerson) => void;
  /** Absent for a list entry, which has no note. */
  onEditNote?: (person: StoredPerson) => void;
}

export function EditablePersonRow({ person, onEdit, onEditNote }: EditablePersonRowProps): ReactElement {
  const hasContact = !!(person.phone ?? person.email);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PersonRow
          person={person}
          subtitle={hasContact ? undefined : 'Joined with the group link'}
          hasChevron={!onEditNote}
          onPress={() => onEdit(person)}
          style={styles.person}
        />
        {onEditNote && <NoteButton guest={person} onPress={() => onEditNote(person)} />}
      </View>
      {person.note ? <NoteSlip text={person.note} numberOfLines={3} style={styles.note} /> : null}
    </View>
  );
}

function NoteButton({ guest, onPress }: { guest: StoredPerson; onPress: () => void }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (guest.note) return <IconButton icon={PenLine} label={`Edit note for ${guest.name}`} onPress={onPress} />;

  const label = `Add note for ${guest.name}`;
  return width / fontScale < MIN_LABELLED_BUTTON_WIDTH ? (
    <IconButton icon={StickyNote} label={label} onPress={onPress} />
  ) : (
    <Button
      label="Add note"
      accessibilityLabel={label}
      icon={StickyNote}
      variant="filled"
      size="small"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  person: { flex: 1 },
  note: { marginLeft: sizes.avatar + spacing.md, marginRight: spacing.xs, marginBottom: spacing.lg },
});
