import { create } from 'zustand';

import type { ThankYouDraft } from '@/lib/thankYou';

import { createRecordStore } from './recordStore';

/** The edits to each event's thank-you card that the server does not have yet, by event ID. */
export const thankYouDraftStore = createRecordStore<ThankYouDraft>('thankYouDrafts');

const EMPTY_THANK_YOU_DRAFT: ThankYouDraft = { message: null, photoOrder: null, localPhotos: [] };

export function getThankYouDraft(eventId: string): ThankYouDraft {
  return thankYouDraftStore.getRecord(eventId) ?? EMPTY_THANK_YOU_DRAFT;
}

export function useThankYouDraft(eventId: string): ThankYouDraft {
  return thankYouDraftStore.useRecords((drafts) => drafts[eventId] ?? EMPTY_THANK_YOU_DRAFT);
}

export function editThankYouDraft(eventId: string, changes: Partial<ThankYouDraft>): void {
  const draft = { ...getThankYouDraft(eventId), ...changes };
  const isEmpty = draft.message === null && draft.photoOrder === null && draft.localPhotos.length === 0;
  if (isEmpty) thankYouDraftStore.deleteRecord(eventId);
  else thankYouDraftStore.setRecord(eventId, draft);
}

export type PhotoUpload =
  | { status: 'uploading' }
  | { status: 'failed'; message: string }
  /** `uri` is the local file, which is shown in place of a download. */
  | { status: 'uploaded'; uri: string };

/** The uploads of this launch, by photo ID. */
export const usePhotoUploadStore = create<Record<string, PhotoUpload>>(() => ({}));
