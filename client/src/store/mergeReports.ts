import { create } from 'zustand';

import type { GuestMerge } from '@/lib/guests/mergeDuplicateGuests';

import type { StoredPerson } from './people';

export type MergeReport = GuestMerge<StoredPerson>;

/** The merges that the host has not dismissed yet, by event or list ID. */
export const useMergeReportStore = create<Record<string, MergeReport[]>>(() => ({}));

export function addMergeReports(targetId: string, merges: MergeReport[]): void {
  useMergeReportStore.setState((reports) => ({ [targetId]: [...merges, ...(reports[targetId] ?? [])] }));
}

export function removeMergeReport(targetId: string, merge: MergeReport): void {
  useMergeReportStore.setState((reports) => ({
    [targetId]: reports[targetId]?.filter((other) => other !== merge) ?? [],
  }));
}

export function clearMergeReports(targetId: string): void {
  useMergeReportStore.setState({ [targetId]: [] });
}
