import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { openOwnerStorage, queueWrite, type Collections } from './recordStorage';

export type Records<Value> = Readonly<Record<string, Value>>;

export interface RecordStore<Value> {
  useRecords: UseBoundStore<StoreApi<Records<Value>>>;
  getRecord(id: string): Value | undefined;
  listIds(): string[];
  listRecords(): Value[];
  setRecord(id: string, value: Value): void;
  /** Sets several records with one notification to subscribers. */
  setRecords(records: Records<Value>): void;
  deleteRecord(id: string): void;
}

let loadedCollections: Collections = {};
const reloadCallbacks: (() => void)[] = [];

/** A zustand store of one account's records, persisted with one storage key per record. */
export function createRecordStore<Value>(collection: string): RecordStore<Value> {
  const getLoadedRecords = (): Records<Value> => (loadedCollections[collection] ?? {}) as Records<Value>;
  const useRecords = create(getLoadedRecords);
  reloadCallbacks.push(() => useRecords.setState(getLoadedRecords(), true));

  const setRecords = (records: Records<Value>): void => {
    const entries = Object.entries(records);
    entries.forEach(([id, value]) => queueWrite(collection, id, value));
    if (entries.length > 0) useRecords.setState(records);
  };
  return {
    useRecords,
    getRecord: (id) => useRecords.getState()[id],
    listIds: () => Object.keys(useRecords.getState()),
    listRecords: () => Object.values(useRecords.getState()),
    setRecord: (id, value) => setRecords({ [id]: value }),
    setRecords,
    deleteRecord: (id) => {
      queueWrite(collection, id, null);
      useRecords.setState(({ [id]: _deleted, ...records }) => records, true);
    },
  };
}

/** Replaces the content of every record store with what is stored for `accountId` (null: signed out). */
export async function loadRecordStores(accountId: string | null): Promise<void> {
  loadedCollections = await openOwnerStorage(accountId);
  reloadCallbacks.forEach((reload) => reload());
}
