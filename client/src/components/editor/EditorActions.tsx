import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { useEditorActions, type EditorActions } from '@/hooks/editor/useEditorActions';

interface EditorFooterProps {
  eventId: string;
  /** Omitted when the preview is already on the screen. */
  onPreview?: () => void;
}

function getPrimaryButton({ hasHeldEdits, isSaving, saveChanges, continueToGuests }: EditorActions): ButtonProps {
  return hasHeldEdits || isSaving
    ? { label: 'Save changes', isLoading: isSaving, onPress: saveChanges }
    : { label: 'Guests', trailingIcon: ArrowRight, onPress: continueToGuests };
}

export function EditorFooter({ eventId, onPreview }: EditorFooterProps): ReactElement {
  const actions = useEditorActions(eventId);
  return (
    <>
      {actions.hasHeldEdits && (
        <View style={[styles.row, styles.heldEdits]}>
          <Text variant="small" color="textSecondary" style={styles.fill}>
            Guests don’t see this yet
          </Text>
          <TextLink label="Discard" onPress={actions.discardChanges} />
        </View>
      )}
      <View style={styles.row}>
        {onPreview && <Button label="Preview" variant="outline" icon={Play} onPress={onPreview} style={styles.fill} />}
        <Button {...getPrimaryButton(actions)} style={styles.primary} />
      </View>
    </>
  );
}

export function CompactEditorActions({ eventId }: { eventId: string }): ReactElement {
  const actions = useEditorActions(eventId);
  return (
    <>
      {actions.hasHeldEdits && <TextLink label="Discard" onPress={actions.discardChanges} />}
      <Button {...getPrimaryButton(actions)} size="small" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heldEdits: { marginVertical: -spacing.sm },
  fill: { flex: 1 },
  primary: { flex: 1.2 },
});
