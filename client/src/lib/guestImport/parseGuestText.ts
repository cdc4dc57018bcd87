import { limits } from '@/constants/limits';
import { normalizeEmail } from '@/lib/guests/email';
import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';
import type { ContactField, Person } from '@/lib/guests/person';
import { normalizePhone, type Region } from '@/lib/guests/phone';
import { validatePerson } from '@/lib/guests/validatePerson';

import { readEntries } from './readEntries';
import type { InvalidEntry, ParsedGuest, ParseResult, RawContact } from './types';

/** Leaves room for duplicates, and refuses a far longer list before its numbers are validated. */
const MAX_ENTRY_COUNT = limits.guestCount * 2;
/** A vCard or a labelled block takes many lines a person. */
const MAX_LINE_COUNT = limits.guestCount * 25;

function createRefusal(exceededLimit: ParseResult['exceededLimit']): ParseResult {
  return { guests: [], invalidEntries: [], merges: [], ignoredLines: [], exceededLimit };
}

/** Of several values for `field`, prefers the one labelled as mobile, then the first valid one. */
function selectContact(contacts: RawContact[], field: ContactField, region: Region): string {
  const candidates = contacts.filter((contact) => contact.field === field);
  if (candidates.length <= 1) return candidates[0]?.value ?? '';
  const isValid = ({ value }: RawContact): boolean =>
    (field === 'phone' ? normalizePhone(value, region) : normalizeEmail(value)) !== null;
  const mobile = field === 'phone' ? candidates.find(({ isMobile }) => isMobile) : undefined;
  return (mobile ?? candidates.find(isValid) ?? candidates[0])?.value ?? '';
}

function toParsedGuest({ name, phone, email }: Person): ParsedGuest {
  return { name, ...(phone ? { phone } : {}), ...(email ? { email } : {}) };
}

/**
 * Reads a pasted list of people. Every entry ends up in `guests`, `merges` or `invalidEntries`.
 * Numbers without a country code are read as `region`'s.
 */
export function parseGuestText(text: string, region: Region): ParseResult {
  if (text.length > limits.pastedTextLength) return createRefusal('text_size');
  if (text.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) return createRefusal('text_size');
  const { entries, ignoredLines } = readEntries(text, region);
  if (entries.length > MAX_ENTRY_COUNT) return createRefusal('guest_count');

  const people: (Person & { lineNumber: number })[] = [];
  const invalidEntries: InvalidEntry[] = [];
  for (const { name, contacts, text: entryText, lineNumber } of entries) {
    const input = {
      name,
      phone: selectContact(contacts, 'phone', region),
      email: selectContact(contacts, 'email', region),
    };
    const { person, errors } = validatePerson(input, region);
    if (person) people.push({ ...person, lineNumber });
    else invalidEntries.push({ text: entryText, reason: errors[0].reason, lineNumber, input, errors });
  }

  const { guests, merges } = mergeDuplicateGuests(people);
  if (guests.length > limits.guestCount) return createRefusal('guest_count');
  return {
    guests: guests.map(toParsedGuest),
    invalidEntries,
    merges: merges.map(({ kept, duplicate, matchedField }) => ({
      kept: toParsedGuest(kept),
      duplicate: toParsedGuest(duplicate),
      matchedField,
      keptLineNumber: kept.lineNumber,
      duplicateLineNumber: duplicate.lineNumber,
    })),
    ignoredLines,
    exceededLimit: null,
  };
}
