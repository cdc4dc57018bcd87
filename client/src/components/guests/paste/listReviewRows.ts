import type { EntryToFix, PasteReview } from '@/lib/guestImport/reviewPaste';
import type { ParsedMerge, SourceLine } from '@/lib/guestImport/types';
import type { Person } from '@/lib/guests/person';

export type ReviewRow = { key: string } & (
  | { type: 'section'; label: string }
  | { type: 'entryToFix'; item: EntryToFix }
  | { type: 'merge'; merge: ParsedMerge }
  | { type: 'readySummary' }
  | { type: 'ready'; person: Person }
  | { type: 'ignored'; line: SourceLine }
);

function createSection(label: string, rows: ReviewRow[]): ReviewRow[] {
  return rows.length === 0 ? [] : [{ type: 'section', key: label, label }, ...rows];
}

/** Flattens the review into the rows of one list. */
export function listReviewRows(review: PasteReview, ignoredLines: SourceLine[], isReadyExpanded: boolean): ReviewRow[] {
  const readyRows = review.readyPeople.map((person, index): ReviewRow => ({
    type: 'ready',
    key: `ready-${index}`,
    person,
  }));
  const readySummary: ReviewRow[] = readyRows.length > 0 ? [{ type: 'readySummary', key: 'readySummary' }] : [];
  return [
    ...createSection(
      'To fix',
      review.entriesToFix.map((item) => ({ type: 'entryToFix', key: item.key, item })),
    ),
    ...createSection(
      'Merged',
      review.merges.map((merge, index) => ({ type: 'merge', key: `merge-${index}`, merge })),
    ),
    ...createSection('Ready', isReadyExpanded ? readyRows : readySummary),
    ...createSection(
      'Headings, not added',
      ignoredLines.map((line, index) => ({ type: 'ignored', key: `ignored-${index}`, line })),
    ),
  ];
}
