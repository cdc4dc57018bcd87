import { create } from 'zustand';

import { NO_CORRECTIONS, type Corrections } from '@/lib/guestImport/reviewPaste';

export interface PasteDraft extends Corrections {
  text: string;
}

export const EMPTY_PASTE_DRAFT: PasteDraft = { text: '', ...NO_CORRECTIONS };

/** By event or list ID, so that leaving the screen loses nothing. Kept in memory: the text can reach 2 MB. */
export const usePasteDraftStore = create<Record<string, PasteDraft>>(() => ({}));

export function editPasteDraft(targetId: string, edit: (draft: PasteDraft) => Partial<PasteDraft>): void {
  usePasteDraftStore.setState((drafts) => {
    const draft = drafts[targetId] ?? EMPTY_PASTE_DRAFT;
    return { [targetId]: { ...draft, ...edit(draft) } };
  });
}
