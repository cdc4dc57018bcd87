import type { EventFields, EventMetadata, Guest, ListEntry } from '@/api/types';
import { mergeDuplicateGuests, type GuestMerge } from '@/lib/guests/mergeDuplicateGuests';

import type { DocumentRules } from './document';
import { mergeContent, type FieldGroups, type MergeInput, type MergeResult } from './mergeContent';

export interface GuestsContent {
  guests: Guest[];
}

export interface ListContent {
  name: string;
  entries: ListEntry[];
}

interface PeopleMergeResult<Content, Person> extends MergeResult<Content> {
  duplicateMerges: GuestMerge<Person>[];
}

const EVENT_FIELD_GROUPS: FieldGroups = [
  ['designId', 'occasionId'],
  ['startAt', 'endAt', 'timezone'],
];

export const eventRules: DocumentRules<EventFields, EventMetadata> = {
  mergeVersions: (input) => mergeContent(input, EVENT_FIELD_GROUPS),
  shouldHoldEdits: (metadata) => Boolean(metadata?.linksIssuedAt),
};

export const guestsRules: DocumentRules<GuestsContent, null> = {
  mergeVersions: mergeGuestVersions,
  shouldHoldEdits: () => false,
};

export const listRules: DocumentRules<ListContent, null> = {
  mergeVersions: mergeListVersions,
  shouldHoldEdits: () => false,
};

/**
 * Also merges local additions into the guests that they duplicate. A guest on the server may already have a link, so it
 * keeps its row and its contact details; a guest who joined by the group link is never merged automatically.
 */
export function mergeGuestVersions(input: MergeInput<GuestsContent>): PeopleMergeResult<GuestsContent, Guest> {
  const { content, conflicts } = mergeContent(input);
  const remoteIds = new Set(input.remote.guests.map(({ id }) => id));
  const invitedGuests = content.guests.filter(({ source }) => source !== 'group');
  const { merges } = mergeDuplicateGuests(invitedGuests, { isProtected: ({ id }) => remoteIds.has(id) });
  const keptById = new Map(merges.map(({ kept }) => [kept.id, kept]));
  const duplicateIds = new Set(merges.map(({ duplicate }) => duplicate.id));
  const guests = content.guests
    .filter(({ id }) => !duplicateIds.has(id))
    .map((guest) => keptById.get(guest.id) ?? guest);
  return { content: { guests }, conflicts, duplicateMerges: merges };
}

export function mergeListVersions(input: MergeInput<ListContent>): PeopleMergeResult<ListContent, ListEntry> {
  const { content, conflicts } = mergeContent(input);
  const { guests: entries, merges } = mergeDuplicateGuests(content.entries);
  return { content: { ...content, entries }, conflicts, duplicateMerges: merges };
}
