import type { GuestMerge } from '@/lib/guests/mergeDuplicateGuests';

import type { StoredPerson } from './people';
import { createRecordStore } from './recordStore';

export type MergeReport = GuestMerge<StoredPerson>;

/** The merges that the host has not dismissed yet, by event or list ID. Stored, since a background sync can merge. */
export const mergeReportStore = createRecordStore<MergeReport[]>('mergeReports');

function getMergeReports(targetId: string): MergeReport[] {
  return mergeReportStore.getRecord(targetId) ?? [];
}

export function addMergeReports(targetId: string, merges: MergeReport[]): void {
  if (merges.length > 0) mergeReportStore.setRecord(targetId, [...merges, ...getMergeReports(targetId)]);
}

export function removeMergeReport(targetId: string, merge: MergeReport): void {
  const otherMerges = getMergeReports(targetId).filter((other) => other !== merge);
  mergeReportStore.setRecord(targetId, otherMerges);
}

export function clearMergeReports(targetId: string): void {
  mergeReportStore.deleteRecord(targetId);
}
