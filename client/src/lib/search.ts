import { normalizeText } from '@/lib/guests/normalizeText';
import type { Person } from '@/lib/guests/person';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const PHONE_QUERY = /^[+(]*\d[\d ()./-]*$/;

/** Lower-cases `text` and removes its accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|['’‘ʼ`]/g, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

function splitQueryTerms(query: string): string[] {
  const text = normalizeSearchText(query).trim();
  // Numbers are stored in E.164, which has neither punctuation nor the leading zeros that people dial.
  if (PHONE_QUERY.test(text)) return [text.replace(/\D/g, '').replace(/^0+(?=[1-9]\d{2})/, '')];
  return text.split(/[\s,]+/).filter(Boolean);
}

/**
 * Normalizes each item's text once, and returns a function that finds the items containing every term of a query.
 * An empty query returns `items`.
 */
export function createSearchIndex<T>(
  items: readonly T[],
  getText: (item: T) => string,
): (query: string) => readonly T[] {
  const documents = items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));
  return (query) => {
    const terms = splitQueryTerms(query);
    if (terms.length === 0) return items;
    return documents.filter(({ text }) => terms.every((term) => text.includes(term))).map(({ item }) => item);
  };
}

export function getPersonSearchText(person: Person): string {
  return `${person.name} ${person.phone ?? ''} ${person.email ?? ''}`;
}
