import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { describeConflictField, describeRemoteValue } from '@/lib/sync/conflictText';
import { getContent } from '@/lib/sync/document';
import type { DocumentStore } from '@/store/documentStore';

interface SyncProblemNoticeProps<Content, Metadata> {
  store: DocumentStore<Content, Metadata>;
  id: string;
}

/** Offers the other device's value after a conflict, or says why the server refused the document. */
export function SyncProblemNotice<Content extends object, Metadata>({
  store,
  id,
}: SyncProblemNoticeProps<Content, Metadata>): ReactElement | null {
  const { conflict, refusal } = useSyncState(store, id);
  const dateFormat = useDateFormat();
  const document = store.getRecord(id);

  if (conflict && document) {
    return (
      <Card role="alert" style={styles.card}>
        <Text variant="smallStrong" color="maybe">
          Your other device has a different {describeConflictField(conflict, getContent(document))}
        </Text>
        <Text selectable>{describeRemoteValue(conflict, dateFormat)}</Text>
        <View style={styles.actions}>
          <Button
            label="Keep mine"
            variant="outline"
            size="small"
            onPress={() => store.resolveConflict(id, conflict, 'local')}
          />
          <Button
            label="Use this one"
            variant="light"
            size="small"
            onPress={() => store.resolveConflict(id, conflict, 'remote')}
          />
        </View>
      </Card>
    );
  }
  // The Guests screen answers the plan's limit with its own choice.
  if (!refusal || refusal.code === 'guest_limit') return null;
  return <Notice tone="no" title="Saved on this phone only" message={refusal.message} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderColor: colors.maybe },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
