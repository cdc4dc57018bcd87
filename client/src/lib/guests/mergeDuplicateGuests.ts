import { CONTACT_FIELDS, getContactKey, getContactKeys, type ContactField, type Person } from './person';

export interface MergeableGuest extends Person {
  note?: string;
  source?: string;
}

export interface GuestMerge<T> {
  /** The surviving guest as it appears in the result, with its missing fields filled. */
  kept: T;
  duplicate: T;
  matchedField: ContactField;
}

export interface MergeResult<T> {
  guests: T[];
  merges: GuestMerge<T>[];
}

export interface MergeOptions<T> {
  isProtected?: (guest: T) => boolean;
}

/** A guest during the merge. `match` is set once the guest is known to duplicate another. */
interface GuestNode<T> {
  guest: T;
  isVisited: boolean;
  match?: { survivor: GuestNode<T>; field: ContactField };
}

/**
 * Merges guests that share a phone or an email, directly or through other guests, in linear time.
 *
 * The first guest of each group survives and takes its missing fields from the others. A protected guest always
 * survives; when two of them share a value, the later one loses it, so the result never repeats a phone or an email.
 * The exception is a protected guest who joined by the group link, whose details are left as that guest typed them.
 * Order is preserved, and unchanged guests keep their object identity.
 */
export function mergeDuplicateGuests<T extends MergeableGuest>(
  guests: readonly T[],
  { isProtected }: MergeOptions<T> = {},
): MergeResult<T> {
  const nodes = guests.map((guest): GuestNode<T> => ({ guest, isVisited: false }));
  const nodesByKey = indexByContactKey(nodes);

  const protectedNodes = nodes.filter((node) => isProtected?.(node.guest));
  markDuplicates(protectedNodes, nodesByKey);
  for (const node of nodes) {
    if (!node.isVisited) markDuplicates([node], nodesByKey);
  }

  const survivors = nodes.filter((node) => !node.match);
  const usedKeys = new Set<string>();
  for (const survivor of survivors) {
    if (survivor.guest.source !== 'group') survivor.guest = claimContactKeys(survivor.guest, usedKeys);
  }
  for (const key of survivors.flatMap(({ guest }) => getContactKeys(guest))) usedKeys.add(key);
  for (const { guest, match } of nodes) {
    if (match) match.survivor.guest = fillMissingFields(match.survivor.guest, guest, usedKeys);
  }

  return {
    guests: survivors.map((node) => node.guest),
    merges: nodes.flatMap(({ guest, match }) =>
      match ? [{ kept: match.survivor.guest, duplicate: guest, matchedField: match.field }] : [],
    ),
  };
}

function indexByContactKey<T extends Person>(nodes: GuestNode<T>[]): Map<string, GuestNode<T>[]> {
  const nodesByKey = new Map<string, GuestNode<T>[]>();
  for (const node of nodes) {
    for (const key of getContactKeys(node.guest)) {
      const group = nodesByKey.get(key);
      if (group) group.push(node);
      else nodesByKey.set(key, [node]);
    }
  }
  return nodesByKey;
}

/** Breadth-first search from `survivors`. Each key is removed from `nodesByKey` once followed, which keeps it linear. */
function markDuplicates<T extends Person>(survivors: GuestNode<T>[], nodesByKey: Map<string, GuestNode<T>[]>): void {
  const queue = [...survivors];
  for (const survivor of survivors) survivor.isVisited = true;

  for (const node of queue) {
    for (const field of CONTACT_FIELDS) {
      const key = getContactKey(node.guest, field);
      if (key === null) continue;
      for (const neighbor of nodesByKey.get(key) ?? []) {
        if (neighbor.isVisited) continue;
        neighbor.isVisited = true;
        neighbor.match = { survivor: node.match?.survivor ?? node, field };
        queue.push(neighbor);
      }
      nodesByKey.delete(key);
    }
  }
}

function claimContactKeys<T extends Person>(guest: T, usedKeys: Set<string>): T {
  let result = guest;
  for (const field of CONTACT_FIELDS) {
    const key = getContactKey(guest, field);
    if (key === null) continue;
    if (usedKeys.has(key)) result = { ...result, [field]: null };
    usedKeys.add(key);
  }
  return result;
}

function fillMissingFields<T extends MergeableGuest>(survivor: T, duplicate: T, usedKeys: Set<string>): T {
  let result = survivor;
  for (const field of CONTACT_FIELDS) {
    const key = getContactKey(duplicate, field);
    if (result[field] || key === null || usedKeys.has(key)) continue;
    result = { ...result, [field]: duplicate[field] };
    usedKeys.add(key);
  }
  return !result.note && duplicate.note ? { ...result, note: duplicate.note } : result;
}
