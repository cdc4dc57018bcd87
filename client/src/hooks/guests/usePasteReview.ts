import { useMemo } from 'react';

import { getDeviceServices } from '@/device/services';
import { getPersonKey, reviewPaste, type PasteReview } from '@/lib/guestImport/reviewPaste';
import type { ParseResult } from '@/lib/guestImport/types';
import type { Person } from '@/lib/guests/person';
import type { PersonInput } from '@/lib/guests/validatePerson';
import { formatCount } from '@/lib/text';
import { confirm } from '@/store/confirm';
import { editPasteDraft, EMPTY_PASTE_DRAFT, usePasteDraftStore } from '@/store/pasteDrafts';
import type { PeopleTarget } from '@/store/people';

import { useAddPeople } from './useAddPeople';

interface PasteReviewState {
  review: PasteReview;
  correctEntry: (key: string, input: PersonInput) => void;
  toggleSkip: (key: string) => void;
  renamePerson: (person: Person, name: string) => void;
  submit: () => Promise<void>;
}

function confirmUnresolvedEntries(count: number): Promise<boolean> {
  return confirm({
    title: `${formatCount(count, 'entry', 'entries')} still to fix`,
    message: 'You can add everyone who is ready now. The rest will wait under Paste a list.',
    confirmLabel: 'Add those who are ready',
    cancelLabel: 'Keep fixing',
  });
}

export function usePasteReview(target: PeopleTarget, result: ParseResult): PasteReviewState {
  const { region } = getDeviceServices().locale;
  const draft = usePasteDraftStore((drafts) => drafts[target.id] ?? EMPTY_PASTE_DRAFT);
  const review = useMemo(() => reviewPaste(result, draft, region), [result, draft, region]);
  const addPeople = useAddPeople(target, 'paste');

  return {
    review,
    correctEntry: (key, input) =>
      editPasteDraft(target.id, ({ inputsByKey }) => ({ inputsByKey: { ...inputsByKey, [key]: input } })),
    toggleSkip: (key) =>
      editPasteDraft(target.id, ({ skippedKeys }) => ({
        skippedKeys: skippedKeys.includes(key) ? skippedKeys.filter((other) => other !== key) : [...skippedKeys, key],
      })),
    renamePerson: (person, name) =>
      editPasteDraft(target.id, ({ namesByKey }) => ({ namesByKey: { ...namesByKey, [getPersonKey(person)]: name } })),
    async submit() {
      const { people, unresolvedEntries } = review;
      if (unresolvedEntries.length > 0 && !(await confirmUnresolvedEntries(unresolvedEntries.length))) return;
      if (!(await addPeople(people))) return;
      const remainingLines = unresolvedEntries.map(
        ({ input, entry }) => [input.name, input.phone, input.email].filter(Boolean).join(', ') || entry.text,
      );
      editPasteDraft(target.id, () => ({ ...EMPTY_PASTE_DRAFT, text: remainingLines.join('\n') }));
    },
  };
}
