import { createSearchIndex, normalizeSearchText } from '@/lib/search';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the distinct `earlierPlaces`, in their order, that could complete `typedPlace`. */
export function getPlaceSuggestions(earlierPlaces: readonly string[], typedPlace: string): string[] {
  const seenKeys = new Set(['']);
  const places = earlierPlaces.filter((place) => {
    const key = normalizeSearchText(place).trim();
    return !seenKeys.has(key) && seenKeys.add(key);
  });
  if (places.includes(typedPlace)) return [];
  return createSearchIndex(places, (place) => place)(typedPlace).slice(0, MAX_SUGGESTION_COUNT);
}
