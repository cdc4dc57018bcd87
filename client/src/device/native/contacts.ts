import { PermissionStatus } from 'expo';
import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { Contacts, ContactsPermission } from '../contacts';

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

function toContactsPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export const nativeContacts: Contacts = {
  getPermission: async () => toContactsPermission(await getPermissionsAsync()),
  requestPermission: async () => toContactsPermission(await requestPermissionsAsync()),

  async getContacts() {
    const contacts = await Contact.getAllDetails(CONTACT_FIELDS);
    return contacts.map(({ id, fullName, phones, emails }) => ({
      id,
      name: fullName ?? '',
      phones: phones.flatMap(({ number }) => number ?? []),
      emails: emails.flatMap(({ address }) => address ?? []),
    }));
  },

  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
};
