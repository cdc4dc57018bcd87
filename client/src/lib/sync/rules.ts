import type { EventFields, EventMetadata, Guest, ListEntry } from '@/api/types';
import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';

import type { DocumentRules } from './document';
import { mergeContent, type FieldGroups } from './mergeContent';

export interface GuestsContent {
  guests: Guest[];
}

export interface ListContent {
  name: string;
  entries: ListEntry[];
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
  mergeVersions(input) {
    const { content, conflicts } = mergeContent(input);
    // A guest on the server may already have a link, so only local additions can be merged away.
    const remoteIds = new Set(input.remote.guests.map(({ id }) => id));
    const { guests } = mergeDuplicateGuests(content.guests, { isProtected: ({ id }) => remoteIds.has(id) });
    return { content: { guests }, conflicts };
  },
  shouldHoldEdits: () => false,
};

export const listRules: DocumentRules<ListContent, null> = {
  mergeVersions(input) {
    const { content, conflicts } = mergeContent(input);
    return { content: { ...content, entries: mergeDuplicateGuests(content.entries).guests }, conflicts };
  },
  shouldHoldEdits: () => false,
};
