import { Platform } from 'react-native';

type StorageEntry = [key: string, value: string];
type StoredEntries = readonly (readonly [string, string | null])[];

/**
 * Android stores a row of any size but cannot read one above 2 MB, which would fail every later launch. A UTF-16 code
 * unit takes at most 3 bytes. iOS has no such limit, and its `multiSet` is not atomic, so it keeps one entry a record.
 */
const MAX_CHUNK_LENGTH = Platform.OS === 'android' ? 500_000 : Infinity;
/** Followed by the chunk count. No JSON text starts with it. */
const HEADER_PREFIX = 'chunks:';
const CHUNK_KEY_SEPARATOR = '#';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function getChunkKey(key: string, chunkIndex: number): string {
  return `${key}${CHUNK_KEY_SEPARATOR}${chunkIndex}`;
}

function listChunkKeys(key: string, value: string | null): string[] {
  const chunkCount = value?.startsWith(HEADER_PREFIX) ? Number(value.slice(HEADER_PREFIX.length)) : 0;
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
}

/** The chunks left behind by records that have since shrunk or been deleted. */
export function listUnusedChunkKeys(entries: StoredEntries): string[] {
  const usedKeys = new Set(entries.flatMap(([key, value]) => listChunkKeys(key, value)));
  return entries.map(([key]) => key).filter((key) => key.includes(CHUNK_KEY_SEPARATOR) && !usedKeys.has(key));
}

/** Returns the storage entries of one record: the record itself, or a header and its chunks. */
export function splitRecord(key: string, json: string): StorageEntry[] {
  if (json.length <= MAX_CHUNK_LENGTH) return [[key, json]];

  const chunkEntries: StorageEntry[] = [];
  let start = 0;
  while (start < json.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end -= 1;
    chunkEntries.push([getChunkKey(key, chunkEntries.length), json.slice(start, end)]);
    start = end;
  }
  return [[key, `${HEADER_PREFIX}${chunkEntries.length}`], ...chunkEntries];
}

/** The inverse of `splitRecord`, for the entries of any number of records. Chunks without a header are ignored. */
export function joinRecords(entries: StoredEntries): StorageEntry[] {
  const valuesByKey = new Map(entries);
  return entries.flatMap(([key, value]): StorageEntry[] => {
    if (value === null || key.includes(CHUNK_KEY_SEPARATOR)) return [];
    if (!value.startsWith(HEADER_PREFIX)) return [[key, value]];

    const chunks = listChunkKeys(key, value).map((chunkKey) => valuesByKey.get(chunkKey));
    return [[key, chunks.join('')]];
  });
}
