export const mapRange = <Item>(count: number, callback: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => callback(index));

/** Concatenates `count` pieces of path data into one compound path. */
export const joinRange = (count: number, callback: (index: number) => string): string =>
  mapRange(count, callback).join('');
