import type { Contacts } from '@/device/contacts';

import type { StandInContext } from './context';
import { createSampleContacts } from './sampleContacts';

const LIMITED_ACCESS_STEP = 3;

export function createStandInContacts({ settingsStore, systemUi }: StandInContext): Contacts {
  let limitedAccessCount = LIMITED_ACCESS_STEP;

  return {
    getPermission: async () => settingsStore.getState().contactsPermission,

    async requestPermission() {
      const { contactsPermission } = settingsStore.getState();
      if (contactsPermission === 'undetermined' || contactsPermission === 'denied') {
        const isAllowed = await systemUi.presentPermissionRequest('contacts');
        settingsStore.setState({ contactsPermission: isAllowed ? 'granted' : 'blocked' });
      }
      return settingsStore.getState().contactsPermission;
    },

    async getContacts() {
      const { contactsPermission, contactCount } = settingsStore.getState();
      if (contactsPermission === 'granted') return createSampleContacts(contactCount);
      if (contactsPermission === 'limited') return createSampleContacts(Math.min(contactCount, limitedAccessCount));
      throw new Error(`Contacts cannot be read: contactsPermission=${contactsPermission}.`);
    },

    async presentAccessPicker() {
      if (await systemUi.presentPermissionRequest('contacts')) limitedAccessCount += LIMITED_ACCESS_STEP;
    },
  };
}
