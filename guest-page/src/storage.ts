// Safari with "Block All Cookies" and some in-app browsers throw on any use of localStorage. The page still works
// there; it only cannot recognise the guest on a later visit.

export function readStoredValue<T>(key: string): T | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? 'null');
  } catch {
    return null;
  }
}

/** A null `value` deletes the key. */
export function writeStoredValue(key: string, value: unknown): void {
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn('localStorage is not writable', error);
  }
}

/** `crypto.randomUUID` exists only on HTTPS, and a development server on the local network is plain HTTP. */
function createRandomKey(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const idempotencyKeys = new Map<string, string>();

/** The same key for the same `scope`, also after a reload, so that a request whose response was lost can be repeated. */
export function getIdempotencyKey(scope: string): string {
  const storageKey = `festoon:key:${scope}`;
  const key = idempotencyKeys.get(scope) ?? readStoredValue<string>(storageKey) ?? createRandomKey();
  idempotencyKeys.set(scope, key);
  writeStoredValue(storageKey, key);
  return key;
}
