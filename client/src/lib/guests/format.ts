import { formatCount, joinWords } from '@/lib/text';

import type { Person } from './person';
import { formatPhone, type Region } from './phone';

const TITLE = /^(?:mr|mrs|ms|mx|miss|dr|prof|rev|sir|the|aunt|auntie|uncle|grandma|grandpa)\.?$/i;
const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|phd|md|esq)\.?$/i;

/** Returns the phone, or else the email, as shown under a name; '' when the person has neither. */
export function formatContact(person: Person, region: Region): string {
  return person.phone ? formatPhone(person.phone, region) : (person.email ?? '');
}

/** Returns "Ann" for "Ann Lee" and "Lee, Ann". Names with a title ("Dr. Lee") or for two people stay whole. */
export function getFirstName(name: string): string {
  if (/ (?:&|and) /.test(name)) return name;
  const [beforeComma = '', afterComma] = name.trim().split(', ');
  const givenNames = afterComma && !NAME_SUFFIX.test(afterComma) ? afterComma : beforeComma;
  const [firstWord = ''] = givenNames.split(' ');
  return TITLE.test(firstWord) ? name : firstWord;
}

/** Formats "Ann", "Ann and Bo" or "Ann, Bo and 3 others". */
export function summarizeNames(people: readonly Person[], maxNameCount = 2): string {
  const nameCount = people.length === maxNameCount + 1 ? people.length : maxNameCount;
  const parts = people.slice(0, nameCount).map(({ name }) => getFirstName(name));
  if (people.length > nameCount) parts.push(formatCount(people.length - nameCount, 'other'));
  return joinWords(parts);
}
