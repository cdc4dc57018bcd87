import isEqual from 'fast-deep-equal';

import { isRefusal, type ApiError } from '@/api/errors';
import { confirmUpload, needsUpload, type SyncDocument } from '@/lib/sync/document';
import { flushWrites } from '@/store/recordStorage';

import type { DocumentEndpoint } from './documentEndpoint';
import { receiveVersions } from './receiveVersions';

/** Bounds one run against a device that keeps writing; what is left is uploaded by the next run. */
const MAX_REQUEST_COUNT = 6;

/** Uploads a document's changes, merging on conflict. A refusal is stored on the document; other errors reject. */
export async function uploadDocument<Content, Metadata>(
  endpoint: DocumentEndpoint<Content, Metadata>,
  id: string,
): Promise<void> {
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    const document = endpoint.store.getRecord(id);
    if (!document || !needsUpload(document) || document.refusal) return;

    const content = document.pendingUpload ?? (document.isDeleted ? null : document.edits);
    try {
      if (content === null) await sendDeletion(endpoint, document);
      else await sendContent(endpoint, document, content);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      handleRefusal(endpoint, id, error, content);
    }
  }
}

async function sendContent<Content, Metadata>(
  { store, uploadContent }: DocumentEndpoint<Content, Metadata>,
  { id, base }: SyncDocument<Content, Metadata>,
  content: Content,
): Promise<void> {
  store.updateDocument(id, (document) => ({ ...document, pendingUpload: content }));
  // If the app is killed during the request, the next launch must know what the server may have received.
  await flushWrites();
  const remote = await uploadContent(id, content, base);
  store.updateDocument(id, (document) => confirmUpload(document, remote, store.rules));
}

async function sendDeletion<Content, Metadata>(
  endpoint: DocumentEndpoint<Content, Metadata>,
  { id, base }: SyncDocument<Content, Metadata>,
): Promise<void> {
  if (base.revision > 0) await endpoint.deletion?.uploadDeletion(id, base.revision);
  endpoint.handleGone(id);
}

function handleRefusal<Content, Metadata>(
  endpoint: DocumentEndpoint<Content, Metadata>,
  id: string,
  { status, code, message, fields, current }: ApiError,
  refusedContent: Content | null,
): void {
  if (code === 'revision_conflict') {
    receiveVersions(endpoint, { [id]: endpoint.parseCurrent(current) });
    return;
  }
  if (status === 410) {
    endpoint.handleGone(id);
    return;
  }
  endpoint.store.updateDocument(id, (document) => {
    const isSuperseded = refusedContent !== null && (document.isDeleted || !isEqual(document.edits, refusedContent));
    const refusal = isSuperseded ? null : { code, message: fields[0]?.message ?? message };
    return { ...document, pendingUpload: null, refusal };
  });
}
