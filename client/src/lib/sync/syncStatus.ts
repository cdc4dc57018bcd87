import { needsUpload, type SyncDocument } from './document';

export type SyncStatus = 'saved' | 'saving' | 'savedOnDevice' | 'refused' | 'held';

export function getSyncStatus(document: SyncDocument<unknown, unknown> | undefined, canSync: boolean): SyncStatus {
  if (!document) return 'saved';
  if (document.heldEdits !== null) return 'held';
  if (document.refusal !== null) return 'refused';
  if (!needsUpload(document)) return 'saved';
  return canSync ? 'saving' : 'savedOnDevice';
}
