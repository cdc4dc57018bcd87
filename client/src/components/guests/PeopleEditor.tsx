import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { useSearch } from '@/hooks/ui/useSearch';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { getPersonSearchText } from '@/lib/search';
import type { PeopleTarget, StoredPerson } from '@/store/people';

import { AddMethodTiles } from './AddMethodTiles';
import { AddPersonSheet } from './AddPersonSheet';
import { EditablePersonRow } from './EditablePersonRow';
import { EditPersonSheet } from './EditPersonSheet';
import { MergeReportCard } from './MergeReportCard';
import { NoMatches } from './NoMatches';
import { NoteSheet } from './NoteSheet';

const MIN_SEARCHABLE_COUNT = 4;

interface PeopleEditorProps {
  target: PeopleTarget;
  people: readonly StoredPerson[];
  /** The title and any notices, above the ways to add people. */
  heading: ReactNode;
  countLabel: string;
  countDetail?: ReactNode;
  emptyMessage: string;
  /** Shown below `emptyMessage`. */
  emptyAction?: ReactNode;
  /** Leaves only the heading and the rows. */
  isCompact?: boolean;
}

/** The people of an event or a saved list, with every way to add, find, edit and remove them. */
export function PeopleEditor({
  target,
  people,
  heading,
  countLabel,
  countDetail,
  emptyMessage,
  emptyAction,
  isCompact = false,
}: PeopleEditorProps): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const [isAddingByHand, setIsAddingByHand] = useState(false);
  const editSheet = useSheetValue<StoredPerson>();
  const noteSheet = useSheetValue<StoredPerson>();
  const matches = useSearch(people, query ?? '', getPersonSearchText);
  const isSearching = query !== null;
  const searchLabel = target.kind === 'event' ? 'Search guests' : 'Search this list';

  const listHeader = (
    <View style={styles.header}>
      {heading}
      {!isCompact && (
        <>
          <AddMethodTiles target={target} onAddByHand={() => setIsAddingByHand(true)} />
          <MergeReportCard target={target} people={people} />
          <View style={styles.countRow}>
            <Text role="heading" variant="bodyStrong" style={styles.fill}>
              {countLabel}
            </Text>
            {countDetail}
            {people.length >= MIN_SEARCHABLE_COUNT && (
              <IconButton icon={Search} label={searchLabel} onPress={() => setQuery('')} />
            )}
          </View>
        </>
      )}
    </View>
  );

  const emptyView = (
    <View style={styles.empty}>
      <Text color="textSecondary">{emptyMessage}</Text>
      {emptyAction}
    </View>
  );

  return (
    <>
      {isSearching && (
        <View style={styles.searchRow}>
          <SearchField
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
            autoFocus
            isOnWash
            style={styles.fill}
          />
          <TextLink label="Cancel" accessibilityLabel="Cancel search" onPress={() => setQuery(null)} />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        getItemType={({ note }) => (note ? 'withNote' : 'plain')}
        renderItem={({ item }) => (
          <EditablePersonRow
            person={item}
            onEdit={editSheet.open}
            onEditNote={target.kind === 'event' ? noteSheet.open : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={isSearching ? null : listHeader}
        ListEmptyComponent={isSearching ? NoMatches : emptyView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.listContent}
      />
      <AddPersonSheet target={target} isOpen={isAddingByHand} onClose={() => setIsAddingByHand(false)} />
      {editSheet.value && (
        <EditPersonSheet
          key={`edit-${editSheet.key}`}
          target={target}
          person={editSheet.value}
          isOpen={editSheet.isOpen}
          onClose={editSheet.close}
        />
      )}
      {noteSheet.value && (
        <NoteSheet
          key={`note-${noteSheet.key}`}
          target={target}
          guest={noteSheet.value}
          isOpen={noteSheet.isOpen}
          onClose={noteSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  listContent: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xxxl },
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  empty: { gap: spacing.lg },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: spacing.xxxl + spacing.sm },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
