import { useMemo } from 'react';

import { createSearchIndex } from '@/lib/search';

/** Filters `items` by `query`. `getText` must be a stable function, or the index is rebuilt on each render. */
export function useSearch<T>(items: readonly T[], query: string, getText: (item: T) => string): readonly T[] {
  const search = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  return useMemo(() => search(query), [search, query]);
}
