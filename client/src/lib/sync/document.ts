import isEqual from 'fast-deep-equal';

import type { Conflict, MergeInput, MergeResult } from './mergeContent';

export interface ServerVersion<Content, Metadata> {
  /** 0 until the server has stored the document. */
  revision: number;
  content: Content;
  /** Server-owned values that are displayed but never merged or uploaded. */
  metadata: Metadata | null;
}

export interface Refusal {
  code: string;
  message: string;
}

/** A stored format: changing a field needs a migration (see docs/sync.md). */
export interface SyncDocument<Content, Metadata = null> {
  id: string;
  base: ServerVersion<Content, Metadata>;
  /** Content that was sent without an answer. It is sent again before newer edits, since the server may hold it. */
  pendingUpload: Content | null;
  /** The content with this device's unsynced edits. */
  edits: Content | null;
  /** The content with edits that wait for "Save changes". Never uploaded. */
  heldEdits: Content | null;
  isDeleted: boolean;
  conflicts: Conflict[];
  refusal: Refusal | null;
  editedAt: string;
}

export interface DocumentRules<Content, Metadata> {
  mergeVersions(input: MergeInput<Content>): MergeResult<Content>;
  shouldHoldEdits(metadata: Metadata | null): boolean;
}

export function createDocument<Content, Metadata>(
  id: string,
  base: ServerVersion<Content, Metadata>,
): SyncDocument<Content, Metadata> {
  return {
    id,
    base,
    pendingUpload: null,
    edits: null,
    heldEdits: null,
    isDeleted: false,
    conflicts: [],
    refusal: null,
    editedAt: new Date().toISOString(),
  };
}

/** The content without held edits: what the server has, or is about to get. */
export function getSavedContent<Content>(document: SyncDocument<Content, unknown>): Content {
  return document.edits ?? document.base.content;
}

export function getContent<Content>(document: SyncDocument<Content, unknown>): Content {
  return document.heldEdits ?? getSavedContent(document);
}

export function needsUpload(document: SyncDocument<unknown, unknown>): boolean {
  return document.edits !== null || document.isDeleted;
}

export function hasLocalEdits(document: SyncDocument<unknown, unknown>): boolean {
  return document.edits !== null || document.heldEdits !== null;
}

export function editDocument<Content, Metadata>(
  document: SyncDocument<Content, Metadata>,
  content: Content,
  rules: DocumentRules<Content, Metadata>,
): SyncDocument<Content, Metadata> {
  if (!rules.shouldHoldEdits(document.base.metadata)) return saveContent(document, content);
  return { ...document, heldEdits: getIfDifferent(content, getSavedContent(document)) };
}

/** Makes `content` the next upload, in place of any held edits. */
export function saveContent<Content, Metadata>(
  document: SyncDocument<Content, Metadata>,
  content: Content,
): SyncDocument<Content, Metadata> {
  const isBaseOnServer = document.base.revision > 0 && document.pendingUpload === null;
  const edits = isBaseOnServer ? getIfDifferent(content, document.base.content) : content;
  return { ...document, edits, heldEdits: null, refusal: null, editedAt: new Date().toISOString() };
}

/** Adopts the server's answer to `pendingUpload`, and keeps the edits made while it was under way. */
export function confirmUpload<Content, Metadata>(
  document: SyncDocument<Content, Metadata>,
  remote: ServerVersion<Content, Metadata>,
  rules: DocumentRules<Content, Metadata>,
): SyncDocument<Content, Metadata> {
  const base = { ...document.base, content: document.pendingUpload ?? document.base.content };
  return rebaseDocument({ ...document, base, pendingUpload: null }, remote, rules);
}

/** Makes `remote` the base, and replays each layer of local changes on it, oldest first. */
export function rebaseDocument<Content, Metadata>(
  document: SyncDocument<Content, Metadata>,
  remote: ServerVersion<Content, Metadata>,
  rules: DocumentRules<Content, Metadata>,
): SyncDocument<Content, Metadata> {
  let conflicts = document.conflicts;
  let previousLayer = document.base.content;
  let merged = remote.content;
  const replayLayer = (layer: Content | null): Content => {
    if (layer === null) return merged;
    const result = rules.mergeVersions({ base: previousLayer, local: layer, remote: merged });
    conflicts = [...conflicts, ...result.conflicts.filter((conflict) => !conflicts.some((c) => isEqual(c, conflict)))];
    previousLayer = layer;
    merged = result.content;
    return merged;
  };

  replayLayer(document.pendingUpload);
  const editedContent = replayLayer(document.edits);
  const heldContent = replayLayer(document.heldEdits);

  // Edits that were made to a draft which another device has since sent must also wait for "Save changes".
  const startsHolding = rules.shouldHoldEdits(remote.metadata) && !rules.shouldHoldEdits(document.base.metadata);
  const savedContent = startsHolding ? remote.content : editedContent;
  return {
    ...document,
    base: remote,
    pendingUpload: null,
    edits: getIfDifferent(savedContent, remote.content),
    heldEdits: getIfDifferent(heldContent, savedContent),
    conflicts,
    refusal: null,
  };
}

function getIfDifferent<Content>(content: Content, reference: Content): Content | null {
  return isEqual(content, reference) ? null : content;
}
