import { normalizeSearchText } from '@/lib/search';

import { hasMobileLabel } from './extractName';
import type { RawEntry } from './types';

const LABELLED_CONTACT = /^[^\p{L}\d@]*\p{L}[^\d@:]*:/u;

function isNameOnly(entry: RawEntry | undefined): boolean {
  return entry !== undefined && entry.name !== '' && entry.contacts.length === 0;
}

function isContactOnly(entry: RawEntry | undefined): boolean {
  return entry !== undefined && entry.name === '' && entry.contacts.length > 0;
}

function hasSameField(first: RawEntry, second: RawEntry): boolean {
  return first.contacts.some(({ field }) => second.contacts.some((contact) => contact.field === field));
}

function isLabelled(entry: RawEntry): boolean {
  return (
    LABELLED_CONTACT.test(entry.text) ||
    hasMobileLabel(
      entry.text
        .split(' ')
        .filter((word) => !word.includes('@'))
        .join(' '),
    )
  );
}

function hasEmailMatchingName(contactEntry: RawEntry, name: string): boolean {
  const nameWords = new Set(normalizeSearchText(name).split(/\P{L}+/u));
  return contactEntry.contacts.some(({ field, value }) => {
    const localPart = normalizeSearchText(value).split('@')[0] ?? '';
    return field === 'email' && localPart.split(/\P{L}+/u).some((word) => word !== '' && nameWords.has(word));
  });
}

/** Tells whether the text is laid out as blocks, so that a contact on its own line belongs to the name beside it. */
function isBlockLayout(entries: RawEntry[]): boolean {
  const blockCount = entries.filter((entry, index) => isNameOnly(entry) && isContactOnly(entries[index + 1])).length;
  const completeCount = entries.filter((entry) => entry.name !== '' && entry.contacts.length > 0).length;
  return blockCount >= 2 || blockCount > completeCount;
}

/** A column of names followed by a column of numbers: the first number is not the last name's. */
function startsContactColumn(entries: RawEntry[], index: number): boolean {
  const [entry, nextEntry] = [entries[index], entries[index + 1]];
  if (!entry || !nextEntry || !isNameOnly(entries[index - 1]) || !isNameOnly(entries[index - 2])) return false;
  return isContactOnly(nextEntry) && hasSameField(entry, nextEntry);
}

function joinNameFirstBlocks(entries: RawEntry[]): RawEntry[] {
  const hasBlocks = isBlockLayout(entries);
  const blocks: RawEntry[] = [];
  let isBlockOpen = false;

  entries.forEach((entry, index) => {
    const block = blocks.at(-1);
    const canJoin = block && block.name !== '' && isContactOnly(entry) && entry.lineNumber !== block.lineNumber;
    const fillsBlock = canJoin && hasBlocks && isBlockOpen && !hasSameField(block, entry);
    const isJoined =
      canJoin &&
      (isLabelled(entry) ||
        (hasEmailMatchingName(entry, block.name) && !hasSameField(block, entry)) ||
        (fillsBlock && !startsContactColumn(entries, index)));
    if (isJoined) {
      const contacts = entry.contacts.map((contact) => ({ ...contact, isMobile: hasMobileLabel(entry.text) }));
      block.contacts.push(...contacts);
      block.text += `\n${entry.text}`;
    } else {
      blocks.push({ ...entry, contacts: [...entry.contacts] });
      isBlockOpen = isNameOnly(entry);
    }
  });
  return blocks;
}

/** Joins a name with the phones and emails written on the lines below it, or above it when the text starts with one. */
export function joinBlocks(entries: RawEntry[]): RawEntry[] {
  if (!entries.some(isContactOnly)) return entries;
  const isContactFirst = isContactOnly(entries[0]) && isNameOnly(entries.at(-1));
  return isContactFirst ? joinNameFirstBlocks([...entries].reverse()).reverse() : joinNameFirstBlocks(entries);
}
