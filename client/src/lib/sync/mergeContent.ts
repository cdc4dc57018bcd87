import isEqual from 'fast-deep-equal';

type Fields = Record<string, unknown>;
type Item = Fields & { id: string };

/** A field that both sides changed. The local value stays; `remoteValues` is offered to the host. */
export interface Conflict {
  /** The field's name; for a field group, the name of its first field. */
  field: string;
  /** The collection item that holds the field, or null for a field of the document itself. */
  itemId: string | null;
  remoteValues: Fields;
}

export interface MergeResult<Content> {
  content: Content;
  conflicts: Conflict[];
}

export interface MergeInput<Content> {
  base: Content;
  local: Content;
  remote: Content;
}

/** Fields that are valid only in combination, such as a start and an end, and so merge as one value. */
export type FieldGroups = readonly (readonly string[])[];

/** Three-way merge by field. An array is a collection, merged by item ID. */
export function mergeContent<Content extends object>(
  input: MergeInput<Content>,
  fieldGroups: FieldGroups = [],
): MergeResult<Content> {
  const conflicts: Conflict[] = [];
  const content = mergeFields(input as MergeInput<Fields>, { fieldGroups, itemId: null, conflicts });
  return { content: content as Content, conflicts };
}

/** Returns `content` with the remote side of `conflict` in place of the local one. */
export function applyRemoteValues<Content extends object>(content: Content, conflict: Conflict): Content {
  if (conflict.itemId === null) return { ...content, ...conflict.remoteValues };
  const updateItem = (item: Item): Item => (item.id === conflict.itemId ? { ...item, ...conflict.remoteValues } : item);
  const entries = Object.entries(content).map(([field, value]) => [
    field,
    Array.isArray(value) ? value.map(updateItem) : value,
  ]);
  return Object.fromEntries(entries) as Content;
}

interface MergeContext {
  fieldGroups: FieldGroups;
  itemId: string | null;
  conflicts: Conflict[];
}

function mergeFields({ base, local, remote }: MergeInput<Fields>, context: MergeContext): Fields {
  if (isEqual(remote, base)) return local;
  if (isEqual(local, base)) return remote;

  const merged: Fields = {};
  for (const field of Object.keys(remote)) {
    if (field in merged) continue;
    if (Array.isArray(remote[field])) {
      const items = { base: base[field], local: local[field], remote: remote[field] } as MergeInput<Item[]>;
      merged[field] = mergeItems(items, context.conflicts);
      continue;
    }
    const group = context.fieldGroups.find((fields) => fields.includes(field)) ?? [field];
    const baseValues = pickFields(base, group);
    const localValues = pickFields(local, group);
    const remoteValues = pickFields(remote, group);
    const isLocalChanged = !isEqual(localValues, baseValues);
    if (isLocalChanged && !isEqual(remoteValues, baseValues) && !isEqual(remoteValues, localValues)) {
      context.conflicts.push({ field: group[0] ?? field, itemId: context.itemId, remoteValues });
    }
    Object.assign(merged, isLocalChanged ? localValues : remoteValues);
  }
  return merged;
}

/** Keeps the remote order and appends local additions. An edit beats a deletion of the same item. */
function mergeItems({ base, local, remote }: MergeInput<Item[]>, conflicts: Conflict[]): Item[] {
  if (isEqual(remote, base)) return local;
  const baseById = indexById(base);
  const localById = indexById(local);
  const remoteById = indexById(remote);
  const isAddedOrEdited = (item: Item): boolean => !isEqual(item, baseById.get(item.id));

  const remoteItems = remote.flatMap((remoteItem) => {
    const localItem = localById.get(remoteItem.id);
    if (!localItem) return isAddedOrEdited(remoteItem) ? [remoteItem] : [];
    const input = { base: baseById.get(remoteItem.id) ?? {}, local: localItem, remote: remoteItem };
    return [mergeFields(input, { fieldGroups: [], itemId: remoteItem.id, conflicts }) as Item];
  });
  const localOnlyItems = local.filter((item) => !remoteById.has(item.id) && isAddedOrEdited(item));
  return [...remoteItems, ...localOnlyItems];
}

function pickFields(source: Fields, fields: readonly string[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

function indexById(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
