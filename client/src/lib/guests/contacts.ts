import { normalizeSearchText } from '@/lib/search';

import { normalizeEmail } from './email';
import { normalizeName, normalizeText } from './normalizeText';
import type { Person } from './person';
import { normalizePhone, type Region } from './phone';

/** An address book entry with its values as stored. */
export interface AddressBookContact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
}

export interface ContactOptions {
  phones: string[];
  emails: string[];
}

export interface ListedContact extends Person {
  id: string;
  sectionTitle: string;
  searchText: string;
  contact: AddressBookContact;
}

const OTHER_SECTION_TITLE = '#';
/** Sorts after every letter. */
const OTHER_SECTION_SORT_KEY = '\uffff';

function listContact(contact: AddressBookContact): { listedContact: ListedContact; sortKey: string } {
  const ownName = normalizeName(contact.name);
  const name = ownName || (contact.phones[0] ?? contact.emails[0] ?? '');
  const nameKey = normalizeSearchText(ownName);
  const initial = /^\p{Ll}|^[\u05d0-\u06ff\u0900-\u0dff]/u.exec(nameKey)?.[0];
  const digits = contact.phones.map((phone) => normalizeText(phone).replace(/\D/g, ''));
  const searchText = [ownName, ...digits, ...contact.emails].join(' ');
  return {
    listedContact: {
      id: contact.id,
      name,
      sectionTitle: initial?.toUpperCase() ?? OTHER_SECTION_TITLE,
      searchText,
      contact,
    },
    sortKey: initial ? nameKey : OTHER_SECTION_SORT_KEY + nameKey,
  };
}

/** Sorts the contacts that have a phone or an email by name. Numbers are left unparsed: that is done per visible row. */
export function listContacts(contacts: readonly AddressBookContact[]): ListedContact[] {
  return contacts
    .filter(({ phones, emails }) => phones.length + emails.length > 0)
    .map(listContact)
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ listedContact }) => listedContact);
}

function listUniqueValues(values: (string | null)[]): string[] {
  return [...new Set(values)].filter((value) => value !== null);
}

/** Returns the contact's valid phones and emails, normalized and without repeats. */
export function getContactOptions(contact: AddressBookContact, region: Region): ContactOptions {
  return {
    phones: listUniqueValues(contact.phones.map((phone) => normalizePhone(phone, region))),
    emails: listUniqueValues(contact.emails.map(normalizeEmail)),
  };
}
