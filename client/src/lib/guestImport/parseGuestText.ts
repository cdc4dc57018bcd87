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
/** A To field holds the whole list on one line. */
const MAX_LINE_LENGTH = limits.guestCount * 100;
/** An export has several emails and numbers a person. Counting them refuses a huge list without reading it. */
const MAX_CONTACT_COUNT = limits.guestCount * 5;
const LINE_BREAK = /\r\n?|[\n\v\f\u0085\u2028\u2029]/;
const PHONE_LIKE_DIGITS = /\d(?:[ ().-]{0,2}\d){8,14}/;

function isTooLarge(text: string): boolean {
  const exceedsCount = (separator: string | RegExp, maxCount: number): boolean =>
    text.split(separator, maxCount + 1).length > maxCount;
  if (text.length > limits.pastedTextLength) return true;
  const lines = text.split(LINE_BREAK, MAX_LINE_COUNT + 1);
  return (
    lines.length > MAX_LINE_COUNT ||
    lines.some((line) => line.length > MAX_LINE_LENGTH) ||
    exceedsCount('@', MAX_CONTACT_COUNT) ||
    exceedsCount(PHONE_LIKE_DIGITS, MAX_CONTACT_COUNT)
  );
}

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
  const guest: ParsedGuest = { name };
  if (phone) guest.phone = phone;
  if (email) guest.email = email;
  return guest;
}

/**
 * Reads a pasted list of people. Every entry ends up in `guests`, `merges` or `invalidEntries`.
 * Numbers without a country code are read as `region`'s.
 */
export function parseGuestText(text: string, region: Region): ParseResult {
  if (isTooLarge(text)) return createRefusal('text_size');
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
    if (person) people.push({ name: person.name, phone: person.phone, email: person.email, lineNumber });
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
