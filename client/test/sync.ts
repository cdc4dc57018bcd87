import type { EventFields, Guest } from '@/api/types';
import { createDraft, editEvent, eventStore } from '@/store/events';
import { flushWrites } from '@/store/recordStorage';
import { restoreSession } from '@/sync/account';
import { refreshAll } from '@/sync/syncLoop';

import type { FakeAccount, FakeEvent } from '../dev/fakeApi/state';
import { type EventSeed, seedEvent, signInToFakeApi } from './fakeApi';

export const DESIGN = { occasionId: 'barbecue', designId: 'barbecue-dusk', timezone: 'America/New_York' };

export function createGuest(name: string, lastDigit: number): Guest {
  return { id: `guest-${name}`, name, phone: `+1202555015${lastDigit}`, email: null, note: '', source: 'manual' };
}

export function createEditedDraft(title: string) {
  const id = createDraft(DESIGN);
  editEvent(id, { title });
  return id;
}

export function editOnOtherDevice(event: FakeEvent, changes: Partial<EventFields>) {
  Object.assign(event, { fields: { ...event.fields, ...changes }, revision: event.revision + 1 });
}

export function deleteOnOtherDevice(account: FakeAccount, id: string) {
  account.events.delete(id);
  account.lists.delete(id);
  account.deletedIds.add(id);
}

export async function startWithEvent(seed?: EventSeed) {
  const { api, account } = await signInToFakeApi();
  const event = seedEvent(account, seed);
  await refreshAll();
  return { api, account, event };
}

export async function relaunchApp() {
  await flushWrites();
  eventStore.useRecords.setState({}, true);
  await restoreSession();
}
