import { eventStore, isListedEvent } from '@/store/events';
import { listStore } from '@/store/lists';
import { useSessionStore } from '@/store/session';

/** True while the device has no account, no event and no saved list. */
export function useIsNewUser(): boolean {
  const hasAccount = useSessionStore((state) => state.account !== null);
  const hasEvents = eventStore.useRecords((records) => Object.values(records).some(isListedEvent));
  const hasLists = listStore.useRecords((records) => Object.keys(records).length > 0);
  return !hasAccount && !hasEvents && !hasLists;
}
