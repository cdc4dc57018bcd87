import { limits } from '@/constants/limits';
import { normalizeSearchText } from '@/lib/search';
import { countCodePoints } from '@/lib/text';

function splitWords(name: string): string[] {
  return normalizeSearchText(name).split(/[\s,]+/);
}

/**
 * Returns one name for two people who share a phone or an email: "Ann & Bo Lee", or "Ann Lee & Bo Ruiz".
 * Returns null when `secondName` adds nothing to `firstName`, or when the result would be too long.
 */
export function combineNames(firstName: string, secondName: string): string | null {
  const firstWords = splitWords(firstName);
  const secondWords = splitWords(secondName);
  if (secondWords.every((word) => firstWords.includes(word))) return null;
  if (firstWords.every((word) => secondWords.includes(word))) return secondName;

  const hasSameSurname = firstWords.length > 1 && secondWords.length > 1 && firstWords.at(-1) === secondWords.at(-1);
  const combinedName = `${hasSameSurname ? firstName.slice(0, firstName.lastIndexOf(' ')) : firstName} & ${secondName}`;
  return countCodePoints(combinedName) <= limits.nameLength ? combinedName : null;
}
