import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';
import { getContactKeys, type Person } from '@/lib/guests/person';
import type { Region } from '@/lib/guests/phone';
import { validatePerson, type PersonError, type PersonInput } from '@/lib/guests/validatePerson';

import type { InvalidEntry, ParsedMerge, ParseResult } from './types';

/** What the host changed in the review. The keys do not depend on line numbers, so they survive edits to the text. */
export interface Corrections {
  inputsByKey: Readonly<Record<string, PersonInput>>;
  skippedKeys: readonly string[];
  namesByKey: Readonly<Record<string, string>>;
}

export const NO_CORRECTIONS: Corrections = { inputsByKey: {}, skippedKeys: [], namesByKey: {} };

export interface EntryToFix {
  key: string;
  entry: InvalidEntry;
  input: PersonInput;
  errors: PersonError[];
  /** The corrected person, once `errors` is empty. */
  person: Person | null;
  isSkipped: boolean;
}

export interface PasteReview {
  /** Everyone to add, corrected entries included. A corrected entry can still duplicate another person. */
  people: Person[];
  /** `people` without duplicates. */
  readyPeople: Person[];
  entriesToFix: EntryToFix[];
  unresolvedEntries: EntryToFix[];
  merges: ParsedMerge[];
}

export function getPersonKey(person: Person): string {
  return getContactKeys(person).join(' ');
}

function applyCorrections(entries: InvalidEntry[], corrections: Corrections, region: Region): EntryToFix[] {
  const skippedKeys = new Set(corrections.skippedKeys);
  const countsByText = new Map<string, number>();
  return entries.map((entry) => {
    const occurrence = (countsByText.get(entry.text) ?? 0) + 1;
    countsByText.set(entry.text, occurrence);
    const key = `${occurrence}:${entry.text}`;
    const correctedInput = corrections.inputsByKey[key];
    const { person, errors } = correctedInput ? validatePerson(correctedInput, region) : { ...entry, person: null };
    return { key, entry, input: correctedInput ?? entry.input, errors, person, isSkipped: skippedKeys.has(key) };
  });
}

/** Combines a parse result with the host's corrections. */
export function reviewPaste(result: ParseResult, corrections: Corrections, region: Region): PasteReview {
  const applyName = <T extends Person>(person: T): T => {
    const name = corrections.namesByKey[getPersonKey(person)];
    return name ? { ...person, name } : person;
  };
  const entriesToFix = applyCorrections(result.invalidEntries, corrections, region);
  const includedEntries = entriesToFix.filter(({ isSkipped }) => !isSkipped);
  const people = [...result.guests.map(applyName), ...includedEntries.flatMap(({ person }) => person ?? [])];
  return {
    people,
    readyPeople: mergeDuplicateGuests(people).guests,
    entriesToFix,
    unresolvedEntries: includedEntries.filter(({ person }) => !person),
    merges: result.merges.map((merge) => ({ ...merge, kept: applyName(merge.kept) })),
  };
}
