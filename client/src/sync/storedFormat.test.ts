import AsyncStorage from '@react-native-async-storage/async-storage';

import { calendarEntryStore } from '@/store/calendarEntries';
import { getEventFields } from '@/store/events';
import { getGuests } from '@/store/guests';
import { getList } from '@/store/lists';

import { countUnsyncedDocuments, restoreSession } from './account';

// These records are what version 1 stores. Every later release must open them, so they are never edited.
const FIELDS = {
  occasionId: 'barbecue',
  designId: 'barbecue-dusk',
  title: 'Cookout',
  hostName: 'Priya',
  startAt: '2027-07-17T22:00:00.000Z',
  endAt: null,
  timezone: 'America/New_York',
  place: '48 Alder Lane',
  message: 'Come\nhungry 🌽',
  potluck: true,
  showAttendees: false,
  groupLinkEnabled: false,
  emailRemindersEnabled: false,
  dishes: [{ id: 'd1', name: 'Slaw', quantityNeeded: 2 }],
};
const ENTRY = { id: 'p1', name: 'Zoë', phone: '+12025550143', email: null };
const GUEST = { ...ENTRY, note: 'Bring Mia', source: 'manual' };
const STATE = {
  pendingUpload: null,
  edits: null,
  heldEdits: null,
  isDeleted: false,
  conflicts: [],
  refusal: null,
  editedAt: '2027-01-10T12:00:00.000Z',
};
const VERSION_1_RECORDS = {
  'v1/account': { id: 'u1', email: 'priya@example.com' },
  'v1/u1/events/e1': {
    ...STATE,
    id: 'e1',
    base: { revision: 0, content: { ...FIELDS, title: '' }, metadata: null },
    edits: FIELDS,
  },
  'v1/u1/guests/e1': {
    ...STATE,
    id: 'e1',
    base: { revision: 0, content: { guests: [] }, metadata: null },
    edits: { guests: [GUEST] },
  },
  'v1/u1/lists/l1': {
    ...STATE,
    id: 'l1',
    base: { revision: 3, content: { name: 'Family', entries: [ENTRY] }, metadata: null },
  },
  'v1/u1/calendarEntries/e1': '42',
};

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(VERSION_1_RECORDS).map(([key, value]) => [key, JSON.stringify(value)]));
  await restoreSession();
});

test('a version 1 event opens whole', () => {
  expect([getEventFields('e1'), getGuests('e1'), calendarEntryStore.getRecord('e1')]).toEqual([FIELDS, [GUEST], '42']);
});

test('a version 1 list opens whole', () => {
  expect(getList('l1')).toEqual({ name: 'Family', entries: [ENTRY] });
});

test('version 1 edits are still to be uploaded', () => {
  expect(countUnsyncedDocuments()).toBe(1);
});
