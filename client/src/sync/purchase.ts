import { callApi } from '@/api/client';
import { getErrorMessage, hasErrorCode, isRefusal } from '@/api/errors';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { StoreReceipt } from '@/device/billing';
import { getDeviceServices } from '@/device/services';
import { createRecordStore } from '@/store/recordStore';

import { refreshAll } from './syncLoop';

export type PurchaseOutcome =
  | { status: 'unlocked' | 'cancelled' | 'pending' | 'failed' | 'unavailable' | 'nothingToRestore' }
  | { status: 'unverified'; message: string };

/** Marks a purchase that the store may still complete, or that the server has not verified yet. */
const unfinishedPurchases = createRecordStore<true>('unfinishedPurchases');
const PURCHASE_ID = 'unlockAll';

let isStoreRequestActive = false;

export function purchaseUnlock(): Promise<PurchaseOutcome> {
  return runStoreRequest(async () => {
    const wasUnfinished = unfinishedPurchases.getRecord(PURCHASE_ID);
    // Set first, because the system may end the app while the store's sheet is open.
    unfinishedPurchases.setRecord(PURCHASE_ID, true);
    const result = await getDeviceServices().billing.purchase();
    if (result.status === 'purchased') return verifyReceipt(result.receipt);
    if (result.status !== 'pending' && !wasUnfinished) unfinishedPurchases.deleteRecord(PURCHASE_ID);
    return { status: result.status };
  });
}

export function restoreUnlock(): Promise<PurchaseOutcome> {
  return runStoreRequest(async () => {
    const receipt = await getDeviceServices().billing.restore();
    return receipt ? verifyReceipt(receipt) : { status: 'nothingToRestore' };
  });
}

/** Verifies a purchase that completed while the app was not waiting for it. Resolves to whether it unlocked. */
export async function resumeUnfinishedPurchase(): Promise<boolean> {
  if (isStoreRequestActive || !unfinishedPurchases.getRecord(PURCHASE_ID)) return false;
  const { billing } = getDeviceServices();
  const { status } = await runStoreRequest(async () => {
    // `restore` may prompt for the store's password when the product is not owned.
    const receipt = (await billing.isUnlocked()) ? await billing.restore() : null;
    return receipt ? verifyReceipt(receipt) : { status: 'pending' };
  });
  return status === 'unlocked';
}

async function runStoreRequest(request: () => Promise<PurchaseOutcome>): Promise<PurchaseOutcome> {
  isStoreRequestActive = true;
  try {
    return await request();
  } catch {
    return { status: 'unavailable' };
  } finally {
    isStoreRequestActive = false;
  }
}

async function verifyReceipt(receipt: StoreReceipt): Promise<PurchaseOutcome> {
  unfinishedPurchases.setRecord(PURCHASE_ID, true);
  try {
    const user = await callApi((api) => api.POST('/purchase/verify', { body: receipt }));
    queryClient.setQueryData(queryKeys.account, user);
  } catch (error) {
    if (hasErrorCode(error, 'purchase_pending')) return { status: 'pending' };
    if (isRefusal(error)) unfinishedPurchases.deleteRecord(PURCHASE_ID);
    return { status: 'unverified', message: getErrorMessage(error) };
  }
  // When the store cannot be told, the mark stays and the next foreground repeats both steps.
  const [finishResult] = await Promise.allSettled([getDeviceServices().billing.finishPurchase()]);
  if (finishResult.status === 'fulfilled') unfinishedPurchases.deleteRecord(PURCHASE_ID);
  // Uploads the guests that the free plan refused.
  void refreshAll();
  return { status: 'unlocked' };
}
