import { useMemo } from 'react';

import { getContent } from '@/lib/sync/document';
import type { ListContent } from '@/lib/sync/rules';
import { listStore } from '@/store/lists';

export interface SavedList extends ListContent {
  id: string;
}

// On Hermes, `localeCompare` constructs a native collator for each comparison.
const NAME_COLLATOR = new Intl.Collator();

/** Every saved list, by name. */
export function useLists(): SavedList[] {
  const records = listStore.useRecords();
  return useMemo(
    () =>
      Object.values(records)
        .filter((document) => !document.isDeleted)
        .map((document) => ({ id: document.id, ...getContent(document) }))
        .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name)),
    [records],
  );
}

export function useList(listId: string): ListContent | undefined {
  return listStore.useRecords((records) => {
    const document = records[listId];
    return document && !document.isDeleted ? getContent(document) : undefined;
  });
}
