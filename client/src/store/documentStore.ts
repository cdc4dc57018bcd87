import { editDocument, getContent, type DocumentRules, type SyncDocument } from '@/lib/sync/document';
import { applyRemoteValues, type Conflict } from '@/lib/sync/mergeContent';

import { createRecordStore, type RecordStore } from './recordStore';

export interface DocumentStore<Content, Metadata = null> extends RecordStore<SyncDocument<Content, Metadata>> {
  rules: DocumentRules<Content, Metadata>;
  /** Does nothing when the document no longer exists. */
  updateDocument(
    id: string,
    update: (document: SyncDocument<Content, Metadata>) => SyncDocument<Content, Metadata>,
  ): void;
  editContent(id: string, edit: (content: Content) => Content): void;
  resolveConflict(id: string, conflict: Conflict, side: 'local' | 'remote'): void;
  clearRefusal(id: string): void;
  /** Hides the document until the server confirms the deletion. */
  markDeleted(id: string): void;
}

export function createDocumentStore<Content extends object, Metadata = null>(
  collection: string,
  rules: DocumentRules<Content, Metadata>,
): DocumentStore<Content, Metadata> {
  const records = createRecordStore<SyncDocument<Content, Metadata>>(collection);
  const store: DocumentStore<Content, Metadata> = {
    ...records,
    rules,
    updateDocument(id, update) {
      const document = records.getRecord(id);
      if (document) records.setRecord(id, update(document));
    },
    editContent(id, edit) {
      store.updateDocument(id, (document) => editDocument(document, edit(getContent(document)), rules));
    },
    resolveConflict(id, conflict, side) {
      if (side === 'remote') store.editContent(id, (content) => applyRemoteValues(content, conflict));
      store.updateDocument(id, (document) => ({
        ...document,
        conflicts: document.conflicts.filter((other) => other !== conflict),
      }));
    },
    clearRefusal(id) {
      store.updateDocument(id, (document) => ({ ...document, refusal: null }));
    },
    markDeleted(id) {
      const document = records.getRecord(id);
      const isOnlyOnDevice = document?.base.revision === 0 && document.pendingUpload === null;
      if (isOnlyOnDevice) records.deleteRecord(id);
      else store.updateDocument(id, (current) => ({ ...current, isDeleted: true, refusal: null }));
    },
  };
  return store;
}
