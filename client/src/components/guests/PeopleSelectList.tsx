import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { IsInSheetContext } from '@/components/ui/TextInput';
import { TextLink } from '@/components/ui/TextLink';
import { MIN_SEARCHABLE_COUNT } from '@/constants/limits';
import { sizes, spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { useSearch } from '@/hooks/ui/useSearch';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import type { Person } from '@/lib/guests/person';
import { getPersonSearchText } from '@/lib/search';

import { NoMatches } from './NoMatches';
import { PersonRow } from './PersonRow';

interface SelectablePerson extends Person {
  id: string;
  /** Rows are grouped under this title while no search is active. */
  sectionTitle?: string;
}

interface PeopleSelectListProps<T> {
  people: readonly T[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: Set<string>) => void;
  /** Replaces the default of adding the pressed person to the selection. */
  onSelect?: (person: T) => void;
  /** A label ("Invited") dims the row and fixes its selection. */
  getDisabledLabel?: (person: T) => string | undefined;
  getSubtitle?: (person: T) => string;
  /** Must be a stable function. */
  getSearchText?: (person: T) => string;
  /** Drawn before the selection mark; must not be pressable. */
  renderTrailing?: (person: T) => ReactNode;
  /** Disables the unselected rows once this many are selected. */
  maxCount?: number;
  hasSelectAll?: boolean;
  searchLabel?: string;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** A searchable multi-select list. It fills its parent: a `Screen` that is not scrollable, or a full-height `Sheet`. */
export function PeopleSelectList<T extends SelectablePerson>({
  people,
  selectedIds,
  onChange,
  onSelect,
  getDisabledLabel,
  getSubtitle,
  getSearchText = getPersonSearchText,
  renderTrailing,
  maxCount = Infinity,
  hasSelectAll = maxCount === Infinity,
  searchLabel = 'Search by name or number',
  header,
}: PeopleSelectListProps<T>): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const sheetFooterHeight = useBottomMargin() + sizes.button + spacing.xl;
  const [query, setQuery] = useState('');
  const matches = useSearch(people, query, getSearchText);
  const marginStyle = !isInSheet && styles.margins;

  function togglePerson(person: T): void {
    getDeviceServices().haptics.playFeedback('selection');
    if (selectedIds.has(person.id)) onChange(new Set([...selectedIds].filter((id) => id !== person.id)));
    else if (onSelect) onSelect(person);
    else onChange(new Set(selectedIds).add(person.id));
  }

  function renderRow(person: T, index: number): ReactElement {
    const disabledLabel = getDisabledLabel?.(person);
    const isSelected = selectedIds.has(person.id);
    const startsSection = query === '' && person.sectionTitle !== matches[index - 1]?.sectionTitle;
    return (
      <View style={marginStyle}>
        {startsSection && person.sectionTitle ? (
          <SectionLabel label={person.sectionTitle} style={styles.section} />
        ) : null}
        <PersonRow
          person={person}
          subtitle={getSubtitle?.(person)}
          role="checkbox"
          aria-checked={isSelected}
          accessibilityLabel={disabledLabel && `${person.name}, ${disabledLabel}`}
          disabled={disabledLabel !== undefined || (!isSelected && selectedIds.size >= maxCount)}
          onPress={() => togglePerson(person)}
          trailing={
            <>
              {renderTrailing?.(person)}
              {disabledLabel ? <Badge label={disabledLabel} tone="light" /> : <SelectionMark isSelected={isSelected} />}
            </>
          }
        />
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={marginStyle}>
        {(people.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} isOnWash style={styles.search} />
        )}
        {hasSelectAll && (
          <SelectAllBar
            selectableIds={matches.filter((person) => !getDisabledLabel?.(person)).map(({ id }) => id)}
            selectedIds={selectedIds}
            onChange={onChange}
          />
        )}
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRow(item, index)}
        renderScrollComponent={isInSheet ? SheetScrollView : undefined}
        ListHeaderComponent={header ? <View style={marginStyle}>{header}</View> : null}
        ListEmptyComponent={NoMatches}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: isInSheet ? sheetFooterHeight : sizes.button }}
      />
    </View>
  );
}

function SheetScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  return <BottomSheetScrollView {...props}>{children}</BottomSheetScrollView>;
}

interface SelectAllBarProps extends Pick<PeopleSelectListProps<never>, 'selectedIds' | 'onChange'> {
  selectableIds: string[];
}

function SelectAllBar({ selectableIds, selectedIds, onChange }: SelectAllBarProps): ReactElement {
  const areAllSelected = selectableIds.length > 0 && selectableIds.every((id) => selectedIds.has(id));

  function toggleAll(): void {
    const nextIds = new Set(selectedIds);
    selectableIds.forEach((id) => (areAllSelected ? nextIds.delete(id) : nextIds.add(id)));
    onChange(nextIds);
  }

  return (
    <View style={styles.selectAll}>
      <Text variant="small" color="textOnWash">
        {selectedIds.size.toLocaleString('en-US')} selected
      </Text>
      <TextLink
        label={areAllSelected ? 'Select none' : 'Select all'}
        disabled={selectableIds.length === 0}
        onPress={toggleAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: spacing.screen },
  search: { marginVertical: spacing.sm },
  section: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  selectAll: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
