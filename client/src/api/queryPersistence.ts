import { dehydrate, hydrate, type DehydratedState } from '@tanstack/react-query';

import { createRecordStore } from '@/store/recordStore';

import { queryClient } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

/** One record per query: a single record for the whole cache could pass Android's limit of about 2 MB a row. */
const storedQueries = createRecordStore<StoredQuery>('queries');

let stopPersisting: (() => void) | undefined;

/** Replaces the query cache with the one stored for the open account, and stores later results. */
export function restoreQueryCache(): void {
  stopPersisting?.();
  const queryCache = queryClient.getQueryCache();
  // A reset, unlike a removal, also reaches mounted observers.
  queryCache.getAll().forEach((query) => query.reset());
  hydrate(queryClient, { queries: storedQueries.listRecords() });

  stopPersisting = queryCache.subscribe((event) => {
    if (event.type === 'removed') storedQueries.deleteRecord(event.query.queryHash);
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: (query) => query === event.query });
    queries.forEach((query) => storedQueries.setRecord(query.queryHash, query));
  });
}
