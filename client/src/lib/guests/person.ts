/** The fields that guests, saved-list entries, contacts and pasted entries share. `phone` is in E.164. */
export interface Person {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export type ContactField = 'phone' | 'email';

export const CONTACT_FIELDS: readonly ContactField[] = ['phone', 'email'];

/** Returns the value by which two people count as duplicates, or null when the field is empty. */
export function getContactKey(person: Person, field: ContactField): string | null {
  return person[field]?.toLowerCase() || null;
}

export function getContactKeys(person: Person): string[] {
  return CONTACT_FIELDS.map((field) => getContactKey(person, field)).filter((key) => key !== null);
}

/** Returns a predicate that tells whether a person shares a phone or an email with one of `people`. */
export function createDuplicateMatcher(people: readonly Person[]): (person: Person) => boolean {
  const keys = new Set(people.flatMap(getContactKeys));
  return (person) => getContactKeys(person).some((key) => keys.has(key));
}
