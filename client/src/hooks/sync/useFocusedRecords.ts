import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { Records, RecordStore } from '@/store/recordStore';

/**
 * A store's records, subscribed to only while the screen is focused. A list that stays mounted under the editor
 * would otherwise re-render on every keystroke.
 */
export function useFocusedRecords<Value>({ useRecords }: RecordStore<Value>): Records<Value> {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? useRecords.subscribe(listener) : () => undefined),
    [isFocused, useRecords],
  );
  return useSyncExternalStore(subscribe, useRecords.getState);
}
