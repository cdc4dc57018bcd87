import { randomUUID } from 'expo-crypto';

import type { Billing, StoreReceipt } from '@/device/billing';

import type { DevSettingsStore } from './settings';

export function createStandInBilling(settingsStore: DevSettingsStore): Billing {
  const purchaseId = randomUUID();

  function getReceipt(): StoreReceipt {
    const isInvalid = settingsStore.getState().billing === 'invalidReceipt';
    return { store: 'dev', receipt: isInvalid ? 'invalid' : `dev-${purchaseId}` };
  }

  return {
    getPrice: async () => (settingsStore.getState().billing === 'unavailable' ? null : '$9.99'),

    async purchase() {
      const { billing } = settingsStore.getState();
      if (billing !== 'purchased' && billing !== 'invalidReceipt') return { status: billing };
      settingsStore.setState({ ownsUnlock: true });
      return { status: 'purchased', receipt: getReceipt() };
    },

    async restore() {
      const { billing, ownsUnlock } = settingsStore.getState();
      if (billing === 'unavailable') throw new Error('The store is unreachable: billing=unavailable.');
      return ownsUnlock ? getReceipt() : null;
    },

    isUnlocked: async () => settingsStore.getState().ownsUnlock,
    finishPurchase: async () => {},
  };
}
