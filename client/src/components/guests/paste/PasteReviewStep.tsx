import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useMemo, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AvatarStack } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { formatPeopleCount } from '@/hooks/guests/peopleActions';
import { usePasteReview } from '@/hooks/guests/usePasteReview';
import { getAlreadyAddedLabel, useIsAlreadyAdded } from '@/hooks/guests/usePeople';
import type { ParsedMerge, ParseResult } from '@/lib/guestImport/types';
import { summarizeNames } from '@/lib/guests/format';
import { formatCount } from '@/lib/text';
import type { PeopleTarget } from '@/store/people';

import { MergeRow, SHARED_FIELD_LABELS } from '../MergeRow';
import { PersonRow } from '../PersonRow';
import { TargetScreen } from '../TargetScreen';
import { EntryToFixCard } from './EntryToFixCard';
import { listReviewRows, type ReviewRow } from './listReviewRows';
import { ReviewSummary } from './ReviewSummary';

/** Keeps a focused field and its error clear of the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + spacing.xl + spacing.xxxl;
const MAX_UNCOLLAPSED_COUNT = 3;

function ReviewScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

function describeMerge({ kept, duplicate, matchedField, keptLineNumber, duplicateLineNumber }: ParsedMerge): string {
  const sharedField = SHARED_FIELD_LABELS[matchedField];
  if (kept.name !== duplicate.name) return `Shares ${sharedField} with ${duplicate.name}, line ${duplicateLineNumber}`;
  return keptLineNumber === duplicateLineNumber
    ? `Listed twice on line ${keptLineNumber}`
    : `Lines ${keptLineNumber} and ${duplicateLineNumber} share ${sharedField}`;
}

interface PasteReviewStepProps {
  target: PeopleTarget;
  result: ParseResult;
  onEdit: () => void;
}

export function PasteReviewStep({ target, result, onEdit }: PasteReviewStepProps): ReactElement {
  const { review, correctEntry, toggleSkip, renamePerson, submit } = usePasteReview(target, result);
  const isAlreadyAdded = useIsAlreadyAdded(target);
  const [isReadyExpanded, setIsReadyExpanded] = useState(
    result.guests.length <= MAX_UNCOLLAPSED_COUNT || result.invalidEntries.length + result.merges.length === 0,
  );
  const rows = useMemo(
    () => listReviewRows(review, result.ignoredLines, isReadyExpanded),
    [review, result, isReadyExpanded],
  );
  const { readyPeople } = review;
  const entryCount = result.guests.length + result.merges.length + result.invalidEntries.length;
  const newCount = readyPeople.filter((person) => !isAlreadyAdded(person)).length;

  function renderRow(row: ReviewRow): ReactElement {
    switch (row.type) {
      case 'section':
        return <SectionLabel label={row.label} isOnWash style={styles.section} />;
      case 'entryToFix':
        return (
          <EntryToFixCard
            // A recycled card would hand its focused field to another entry.
            key={row.key}
            item={row.item}
            onChange={(input) => correctEntry(row.item.key, input)}
            onToggleSkip={() => toggleSkip(row.item.key)}
          />
        );
      case 'merge':
        return (
          <MergeRow
            {...row.merge}
            description={describeMerge(row.merge)}
            onRename={(name) => renamePerson(row.merge.kept, name)}
          />
        );
      case 'readySummary':
        return (
          <Row
            title={summarizeNames(readyPeople)}
            leading={<AvatarStack names={readyPeople.slice(0, 3).map(({ name }) => name)} ringColor={colors.canvas} />}
            trailing={<Icon icon={ChevronDown} color={colors.textSecondary} />}
            aria-expanded={false}
            onPress={() => setIsReadyExpanded(true)}
          />
        );
      case 'ready':
        return (
          <PersonRow
            person={row.person}
            trailing={isAlreadyAdded(row.person) && <Badge label={getAlreadyAddedLabel(target)} />}
          />
        );
      case 'ignored':
        return (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {row.line.text.replace(/\s+/g, ' ')}
          </Text>
        );
    }
  }

  function getSubmitLabel(): string {
    if (readyPeople.length === 0) return 'Nothing to add yet';
    return newCount === 0 ? 'Merge with those you have' : `Add ${formatPeopleCount(newCount, target.kind)}`;
  }

  return (
    <TargetScreen
      target={target}
      isScrollable={false}
      header={
        <Header
          title={`${formatCount(entryCount, 'entry', 'entries')} pasted`}
          buttonVariant="wash"
          trailing={<TextLink label="Edit" accessibilityLabel="Edit the pasted text" onPress={onEdit} />}
        />
      }
      footer={<Button label={getSubmitLabel()} disabled={readyPeople.length === 0} onPress={submit} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        renderScrollComponent={ReviewScrollView}
        ListHeaderComponent={<ReviewSummary review={review} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
    </TargetScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  section: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
