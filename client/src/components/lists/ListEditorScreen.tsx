import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeopleEditor } from '@/components/guests/PeopleEditor';
import { SyncProblemNotice } from '@/components/sync/SyncProblemNotice';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { confirmAndDeleteList, duplicateList } from '@/hooks/guests/listActions';
import { formatPeopleCount } from '@/hooks/guests/peopleActions';
import { useList } from '@/hooks/guests/useLists';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { editList, listStore } from '@/store/lists';
import type { PeopleTarget } from '@/store/people';

import { ListNameSheet } from './ListNameSheet';
import { ListSyncStatus } from './ListSyncStatus';

export function ListEditorScreen({ target }: { target: PeopleTarget }): ReactElement | null {
  const listId = target.id;
  const list = useList(listId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const renameSheet = useSheetValue<string>();
  if (!list) return null;

  const heading = (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="display" numberOfLines={3}>
          {list.name}
        </Text>
        <ListSyncStatus listId={listId} />
      </View>
      <SyncProblemNotice store={listStore} id={listId} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header trailing={<IconButton icon={Ellipsis} label="List options" onPress={() => setIsMenuOpen(true)} />} />
      }
    >
      <PeopleEditor
        target={target}
        people={list.entries}
        heading={heading}
        countLabel={formatPeopleCount(list.entries.length, 'list')}
        emptyMessage="Add the people you invite together. Changing a list never changes an event."
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={list.name}
        actions={[
          { label: 'Rename', icon: PenLine, onPress: () => renameSheet.open(list.name) },
          { label: 'Duplicate', icon: Copy, onPress: () => duplicateList(listId) },
          { label: 'Delete list', icon: Trash2, isDestructive: true, onPress: () => void confirmAndDeleteList(listId) },
        ]}
      />
      <ListNameSheet
        key={renameSheet.key}
        isOpen={renameSheet.isOpen}
        onClose={renameSheet.close}
        title="Rename list"
        initialName={renameSheet.value}
        submitLabel="Save name"
        onSubmit={(name) => editList(listId, (current) => ({ ...current, name }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
