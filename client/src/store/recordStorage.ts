import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { joinRecords, listUnusedChunkKeys, splitRecord } from './recordChunks';

/** Keys are `v1/<owner>/<collection>/<id>`; the prefix is the version of the stored format. */
const FORMAT_PREFIX = 'v1';
const SIGNED_OUT_OWNER = 'local';

export type Collections = Record<string, Record<string, unknown>>;

export const useStorageStore = create(() => ({ ownerPrefix: getOwnerPrefix(null), hasWriteFailed: false }));

/** The newest unwritten value per key; null deletes the key. */
const queuedWrites = new Map<string, unknown>();
let activeWrite: Promise<void> = Promise.resolve();

/** Directs later writes to `accountId`, and returns everything stored for it. */
export async function openOwnerStorage(accountId: string | null): Promise<Collections> {
  await flushWrites();
  const prefix = getOwnerPrefix(accountId);
  const collections: Collections = {};
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  const unusedKeys = listUnusedChunkKeys(entries);
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
  for (const [key, json] of joinRecords(entries)) {
    const [collection = '', ...idParts] = key.slice(prefix.length).split('/');
    (collections[collection] ??= {})[idParts.join('/')] = JSON.parse(json);
  }
  useStorageStore.setState({ ownerPrefix: prefix });
  return collections;
}

/** Gives what was stored while signed out to `accountId`. Copies before it deletes, so an interruption loses nothing. */
export async function adoptSignedOutRecords(accountId: string): Promise<void> {
  await flushWrites();
  const sourcePrefix = getOwnerPrefix(null);
  const keys = await listKeys(sourcePrefix);
  if (keys.length === 0) return;
  const entries = await AsyncStorage.multiGet(keys);
  await AsyncStorage.multiSet(
    entries.map(([key, json]) => [getOwnerPrefix(accountId) + key.slice(sourcePrefix.length), json ?? 'null']),
  );
  await AsyncStorage.multiRemove(keys);
}

export async function deleteOwnerRecords(accountId: string): Promise<void> {
  await flushWrites();
  const prefix = getOwnerPrefix(accountId);
  // A failed write stays queued, and would bring its record back.
  for (const key of queuedWrites.keys()) {
    if (key.startsWith(prefix)) queuedWrites.delete(key);
  }
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function queueWrite(collection: string, id: string, value: unknown): void {
  queuedWrites.set(`${useStorageStore.getState().ownerPrefix}${collection}/${id}`, value);
  void flushWrites();
}

/** Resolves when every queued write has been attempted. A failed write stays queued and sets `hasWriteFailed`. */
export function flushWrites(): Promise<void> {
  activeWrite = activeWrite.then(writeQueuedRecords);
  return activeWrite;
}

async function writeQueuedRecords(): Promise<void> {
  if (queuedWrites.size === 0) return;
  const batch = [...queuedWrites];
  const updates = batch.filter(([, value]) => value !== null);
  const deletedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
  try {
    if (updates.length > 0)
      await AsyncStorage.multiSet(updates.flatMap(([key, value]) => splitRecord(key, JSON.stringify(value))));
    if (deletedKeys.length > 0) await AsyncStorage.multiRemove(deletedKeys);
  } catch {
    useStorageStore.setState({ hasWriteFailed: true });
    return;
  }
  for (const [key, value] of batch) {
    if (queuedWrites.get(key) === value) queuedWrites.delete(key);
  }
  useStorageStore.setState({ hasWriteFailed: false });
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function getOwnerPrefix(accountId: string | null): string {
  return `${FORMAT_PREFIX}/${accountId ?? SIGNED_OUT_OWNER}/`;
}
