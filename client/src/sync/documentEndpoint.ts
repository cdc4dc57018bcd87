import type { ServerVersion } from '@/lib/sync/document';
import type { MergeInput } from '@/lib/sync/mergeContent';
import type { DocumentStore } from '@/store/documentStore';

/** What differs between the kinds of document: their requests, and the consequences of a deletion. */
export interface DocumentEndpoint<Content, Metadata> {
  store: DocumentStore<Content, Metadata>;
  uploadContent(
    id: string,
    content: Content,
    base: ServerVersion<Content, Metadata>,
  ): Promise<ServerVersion<Content, Metadata>>;
  /** Reads the `current` member of a revision conflict. */
  parseCurrent(current: unknown): ServerVersion<Content, Metadata>;
  /** Called when a server version was merged with this device's unsynced edits. */
  handleMerged?(id: string, input: MergeInput<Content>): void;
  /** Called when the server no longer has the document, whichever device deleted it. */
  handleGone(id: string): void;
  deletion?: {
    uploadDeletion(id: string, baseRevision: number): Promise<unknown>;
    /** Called after a deletion was refused, because the document had changed, and the document was restored. */
    handleRestored(id: string): void;
  };
}
