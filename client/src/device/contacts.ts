/** `denied` can be requested again; `blocked` changes only in Settings; `limited` is the iOS 18 subset. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked';

/** Values are as stored in the address book: `name` can be empty and `phones` are in any format. */
export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
}

export interface Contacts {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Unsorted. Rejects without permission. */
  getContacts(): Promise<DeviceContact[]>;
  /** Lets the user extend `limited` access. Call `getContacts` again afterwards. */
  presentAccessPicker(): Promise<void>;
}
