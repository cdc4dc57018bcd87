import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Billing, PurchaseResult, StoreReceipt } from '../billing';

const PRODUCT_ID = 'unlock_all';

/** Implemented in `modules/store-billing`. */
interface StoreBillingModule {
  getPrice(productId: string): Promise<string | null>;
  purchase(productId: string): Promise<{ status: PurchaseResult['status']; receipt?: string }>;
  getReceipt(productId: string): Promise<string | null>;
  /** iOS only: Play Billing needs no sync. */
  syncPurchases(): Promise<void>;
  finishPurchase(productId: string): Promise<void>;
}

const storeBilling = requireNativeModule<StoreBillingModule>('StoreBilling');

function createStoreReceipt(receipt: string): StoreReceipt {
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', receipt };
}

export const nativeBilling: Billing = {
  getPrice: () => storeBilling.getPrice(PRODUCT_ID).catch(() => null),

  async purchase() {
    try {
      const { status, receipt } = await storeBilling.purchase(PRODUCT_ID);
      if (status !== 'purchased') return { status };
      return receipt ? { status, receipt: createStoreReceipt(receipt) } : { status: 'failed' };
    } catch {
      return { status: 'failed' };
    }
  },

  async restore() {
    let receipt = await storeBilling.getReceipt(PRODUCT_ID);
    if (!receipt && Platform.OS === 'ios') {
      // A sync asks for the Apple account's password, so it runs only when the device holds no receipt.
      await storeBilling.syncPurchases();
      receipt = await storeBilling.getReceipt(PRODUCT_ID);
    }
    return receipt ? createStoreReceipt(receipt) : null;
  },

  isUnlocked: async () => (await storeBilling.getReceipt(PRODUCT_ID)) !== null,
  finishPurchase: () => storeBilling.finishPurchase(PRODUCT_ID),
};
