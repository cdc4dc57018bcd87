import AsyncStorage from '@react-native-async-storage/async-storage';

import { abortActiveRequests } from '@/api/client';
import { restoreQueryCache } from '@/api/queryPersistence';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { User } from '@/api/types';
import { getDeviceServices } from '@/device/services';
import { hasLocalEdits, type SyncDocument } from '@/lib/sync/document';
import { deleteUntouchedDrafts } from '@/store/events';
import { useNetworkStore } from '@/store/network';
import { deleteOrphanedRecords } from '@/store/orphanedRecords';
import { adoptSignedOutRecords, deleteOwnerRecords } from '@/store/recordStorage';
import { loadRecordStores } from '@/store/recordStore';
import { expireSession, replaceToken, useSessionStore, type SessionAccount } from '@/store/session';
import { thankYouDraftStore, usePhotoUploadStore } from '@/store/thankYouDrafts';
import { hideToast } from '@/store/toast';

import { listEventIdsWithSentChanges } from './sentRecords';
import { runInSyncQueue } from './syncQueue';
import { documentStores } from './syncRun';

const ACCOUNT_KEY = 'v1/account';

/** Loads the session and everything stored for it. Makes no request. */
export async function restoreSession(): Promise<void> {
  const { tokenStorage } = getDeviceServices();
  const account = JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null') as SessionAccount | null;
  // The iOS keychain survives a reinstall, and AsyncStorage does not.
  if (!account) await tokenStorage.deleteToken();
  const [token] = await Promise.all([tokenStorage.getToken(), openAccountData(account)]);
  deleteUntouchedDrafts();
  deleteOrphanedRecords();
  useSessionStore.setState({ token, account });
}

/** Signs in. Drafts and lists made while signed out join the account. */
export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  const account = { id: user.id, email: user.email };
  if (account.id !== useSessionStore.getState().account?.id) await switchAccount(account);
  queryClient.setQueryData(queryKeys.account, user);
  await replaceToken(token);
}

/** Signs out on this device, and deletes the account's data from it. */
export async function endSession(): Promise<void> {
  const { account } = useSessionStore.getState();
  if (!account) return;
  await switchAccount(null);
  // Last, because until the switch a write can still store a record for the account.
  await deleteOwnerRecords(account.id);
}

/** The number of events and lists with changes that signing out would lose. */
export function countUnsyncedDocuments(): number {
  const documents = documentStores.flatMap((store) => store.listRecords() as SyncDocument<unknown, unknown>[]);
  const changedIds = documents.filter((document) => hasLocalEdits(document) || document.isDeleted).map(({ id }) => id);
  return new Set([...changedIds, ...listEventIdsWithSentChanges(), ...thankYouDraftStore.listIds()]).size;
}

async function switchAccount(account: SessionAccount | null): Promise<void> {
  await expireSession();
  abortActiveRequests();
  await runInSyncQueue(async () => {
    if (account) await adoptSignedOutRecords(account.id);
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    await openAccountData(account);
    deleteOrphanedRecords();
    usePhotoUploadStore.setState({}, true);
    useNetworkStore.setState(useNetworkStore.getInitialState());
    // A toast can name a guest, and hold an Undo for the previous account's data.
    hideToast();
    useSessionStore.setState({ account });
  });
}

async function openAccountData(account: SessionAccount | null): Promise<void> {
  await loadRecordStores(account?.id ?? null);
  restoreQueryCache();
}
