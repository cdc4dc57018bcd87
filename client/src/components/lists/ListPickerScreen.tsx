import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListEntry } from '@/api/types';
import { PeopleSelectList } from '@/components/guests/PeopleSelectList';
import { TargetScreen } from '@/components/guests/TargetScreen';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { openList } from '@/hooks/guests/listActions';
import { useAddPeople } from '@/hooks/guests/useAddPeople';
import { type SavedList, useLists } from '@/hooks/guests/useLists';
import { getAlreadyAddedLabel, useIsAlreadyAdded } from '@/hooks/guests/usePeople';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';
import { formatCount } from '@/lib/text';
import type { PeopleTarget } from '@/store/people';

import { ListCard } from './ListCard';
import { ListsView } from './ListsView';

function formatSubmitLabel(count: number, kind: PeopleTarget['kind']): string {
  if (count === 0) return 'No one new to add';
  return `Add ${kind === 'event' ? formatCount(count, 'new guest') : formatCount(count, 'new person', 'new people')}`;
}

/** Loads all or some of one or several saved lists into an event or into another list. */
export function ListPickerScreen({ target }: { target: PeopleTarget }): ReactElement {
  const lists = useLists().filter(({ id }) => id !== target.id);
  const isAlreadyAdded = useIsAlreadyAdded(target);
  const addPeople = useAddPeople(target, 'list');
  const entrySheet = useSheetValue<string>();
  // A list is selected while it has a key here. Its value holds the entries left out, so ones synced later are included.
  const [excludedIdsByList, setExcludedIdsByList] = useState<Record<string, ReadonlySet<string> | undefined>>({});
  const addedLabel = getAlreadyAddedLabel(target);

  function setExcludedIds(listId: string, excludedIds: ReadonlySet<string> | undefined): void {
    setExcludedIdsByList((current) => ({ ...current, [listId]: excludedIds }));
  }

  function getSelectedEntries({ id, entries }: SavedList): ListEntry[] {
    const excludedIds = excludedIdsByList[id];
    return excludedIds ? entries.filter((entry) => !excludedIds.has(entry.id) && !isAlreadyAdded(entry)) : [];
  }

  function selectEntries({ id, entries }: SavedList, selectedIds: ReadonlySet<string>): void {
    setExcludedIds(id, new Set(entries.map((entry) => entry.id).filter((entryId) => !selectedIds.has(entryId))));
  }

  function renderSelectionDetails(list: SavedList): ReactElement {
    const addedCount = list.entries.filter(isAlreadyAdded).length;
    const isEmpty = list.entries.length === 0;
    return (
      <View style={styles.selectionDetails}>
        <Text variant="small" color="textSecondary" style={styles.selectionText}>
          {getSelectedEntries(list).length} of {list.entries.length} selected
          {addedCount > 0 && ` · ${addedCount} already ${addedLabel.toLowerCase()}`}
        </Text>
        {isEmpty ? (
          <TextLink label="Add people" onPress={() => openList(list.id)} />
        ) : (
          <TextLink
            label="Choose"
            accessibilityLabel={`Choose people from ${list.name}`}
            onPress={() => entrySheet.open(list.id)}
          />
        )}
      </View>
    );
  }

  function renderList(list: SavedList): ReactElement {
    const isSelected = excludedIdsByList[list.id] !== undefined;
    return (
      <ListCard
        list={list}
        isSelected={isSelected}
        onPress={() => setExcludedIds(list.id, isSelected ? undefined : new Set())}
        footer={isSelected && renderSelectionDetails(list)}
      />
    );
  }

  const selectedEntries = lists.flatMap(getSelectedEntries);
  const newCount = mergeDuplicateGuests(selectedEntries).guests.length;
  const openedList = lists.find(({ id }) => id === entrySheet.value);

  return (
    <TargetScreen
      target={target}
      isScrollable={false}
      footer={
        lists.some(({ id }) => excludedIdsByList[id]) && (
          <Button
            label={formatSubmitLabel(newCount, target.kind)}
            disabled={newCount === 0}
            onPress={() => void addPeople(selectedEntries)}
          />
        )
      }
    >
      <ListsView lists={lists} renderList={renderList} />
      {openedList && (
        <Sheet
          isOpen={entrySheet.isOpen}
          onClose={entrySheet.close}
          title={openedList.name}
          isFullHeight
          footer={<Button label="Done" onPress={entrySheet.close} />}
        >
          <PeopleSelectList
            people={openedList.entries}
            selectedIds={new Set(getSelectedEntries(openedList).map(({ id }) => id))}
            onChange={(selectedIds) => selectEntries(openedList, selectedIds)}
            getDisabledLabel={(entry) => (isAlreadyAdded(entry) ? addedLabel : undefined)}
          />
        </Sheet>
      )}
    </TargetScreen>
  );
}

const styles = StyleSheet.create({
  selectionDetails: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  selectionText: { flex: 1 },
});
