import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ContactsPermission } from '@/device/contacts';
import { getDeviceServices } from '@/device/services';
import { listContacts, type ListedContact } from '@/lib/guests/contacts';
import { showPermissionSheet } from '@/store/permissionSheet';

export type AddressBookState =
  | { status: 'loading' | 'failed' }
  | { status: 'unavailable'; permission: Exclude<ContactsPermission, 'granted' | 'limited'> }
  | { status: 'ready'; contacts: ListedContact[]; isLimited: boolean };

export interface AddressBook {
  state: AddressBookState;
  reload: () => Promise<void>;
  requestAccess: () => Promise<void>;
  extendAccess: () => Promise<void>;
}

async function readAddressBook(getPermission: () => Promise<ContactsPermission>): Promise<AddressBookState> {
  try {
    const permission = await getPermission();
    if (permission !== 'granted' && permission !== 'limited') return { status: 'unavailable', permission };
    const contacts = listContacts(await getDeviceServices().contacts.getContacts());
    return { status: 'ready', contacts, isLimited: permission === 'limited' };
  } catch (error) {
    console.warn('Reading the address book failed', error);
    return { status: 'failed' };
  }
}

/** Reads the device's contacts into memory. They are never stored or uploaded. */
export function useAddressBook(): AddressBook {
  const { contacts } = getDeviceServices();
  const [state, setState] = useState<AddressBookState>({ status: 'loading' });
  const reload = useCallback(() => readAddressBook(() => contacts.getPermission()).then(setState), [contacts]);

  useEffect(() => {
    void reload();
    // Access can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && void reload());
    return () => subscription.remove();
  }, [reload]);

  async function requestAccess(): Promise<void> {
    const nextState = await readAddressBook(() => contacts.requestPermission());
    setState(nextState);
    if (nextState.status === 'unavailable' && nextState.permission === 'blocked') showPermissionSheet('contacts');
  }

  async function extendAccess(): Promise<void> {
    setState(await readAddressBook(() => contacts.presentAccessPicker().then(() => contacts.getPermission())));
  }

  return { state, reload, requestAccess, extendAccess };
}
