import { randomUUID } from 'node:crypto';

import { addGuests, createEvent, createHost, createSentEvent, getData, moveEventToPast } from '../support/api';
import { answerSystemDialog, getButton, saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { test } from '../support/fixtures';
import { addPersonByHand, createList, getPersonRow, pasteText, removePerson, submitSheet } from '../support/guests';

const GUESTS = [
  {
    name: 'Ann Whitaker',
    phone: '+12025550114',
    note: 'Our dog has not stopped asking for Mia. Please bring that potato salad!',
  },
  { name: 'Bo Lindqvist', email: 'bo.lindqvist@example.com' },
];
const NAMES = [
  'Rosa Ruiz',
  'Dev Kapoor',
  'Keira Petrov',
  'Owen Baker',
  'Isha Gupta',
  'Theo Evans',
  'Lena Fischer',
  'Nico Silva',
];
const PASTED_TEXT = [
  'Guest list',
  ...NAMES.map((name, index) => `${name}, 202-555-012${index}`),
  'Omar Haddad, 202-555-01',
  'Tess Novak, tess@example',
  'Raul Ruiz, (202) 555-0120',
  'Dev Kapoor 202.555.0121',
  'wes@example.com',
  'Uma Jensen',
].join('\n');

async function createEventWithGuests(isUnlocked = false) {
  const host = await createHost({ isUnlocked });
  const eventId = await createEvent(host);
  await addGuests(host, eventId, GUESTS);
  return { host, path: `/event/${eventId}/guests` };
}

test('guests: empty and adding by hand', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ host, path: `/event/${await createEvent(host)}/guests` });
  await page.getByText('0 of 3 guests').waitFor();
  await saveScreenshots(page, 'guests-empty', ['phone', 'small']);
  await getButton(page, 'Add by hand').click();
  await saveScreenshot(page, 'guests-add');
  await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 01');
  await getButton(page, 'Add guest').click();
  await saveScreenshots(page, 'guests-add-errors', ['phone', 'small']);
});

test('guests: rows, note, edit, merge and undo', async ({ openDevice }) => {
  const page = await openDevice(await createEventWithGuests());
  await page.getByText('2 of 3 guests').waitFor();
  await saveScreenshots(page, 'guests', ['phone', 'small', 'tablet', 'flatFold']);
  await getButton(page, 'Edit note for Ann Whitaker').click();
  await saveScreenshot(page, 'guests-note');
  await submitSheet(page, 'Save note');
  await getPersonRow(page, 'Bo Lindqvist').click();
  await saveScreenshot(page, 'guests-edit');
  await submitSheet(page, 'Remove');
  await saveScreenshot(page, 'guests-undo');
  await addPersonByHand(page, { name: 'Joel Whitaker', phone: '202 555 0114' });
  await saveScreenshot(page, 'guests-merged');
});

test('guests: long names and search', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const names = ['Maximiliana Featherstonehaugh-Cholmondeley the Third', 'ليلى حداد', ...NAMES];
  const event = await createSentEvent(
    host,
    names.map((name) => ({ name })),
  );
  const page = await openDevice({ host, path: `/event/${event.id}/guests` });
  await page.getByText('10 guests').waitFor();
  await saveScreenshot(page, 'guests-unlocked');
  await getButton(page, 'Search guests').click();
  await page.getByRole('searchbox').fill('zzz');
  await saveScreenshot(page, 'guests-search-empty');
  await page.getByRole('searchbox').fill('er');
  await saveScreenshot(page, 'guests-search');
  await removePerson(page, 'Owen Baker');
  await saveScreenshot(page, 'guests-remove-sent');
});

test('guests: notes from a reused event', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createSentEvent(host, GUESTS);
  await moveEventToPast(host, event.id);
  const id = randomUUID();
  await getData(host.api.POST('/events/{eventId}/reuse', { params: { path: { eventId: event.id } }, body: { id } }));
  const page = await openDevice({ host, path: `/event/${id}/guests` });
  await getButton(page, 'Review notes').waitFor();
  await saveScreenshot(page, 'guests-reused');
  await getButton(page, 'Review notes').click();
  await saveScreenshot(page, 'guests-reused-review');
});

test('contacts', async ({ openDevice }) => {
  const page = await openDevice(await createEventWithGuests());
  await getButton(page, 'From contacts').click();
  await saveScreenshot(page, 'contacts-not-asked');
  await getButton(page, 'Continue').click();
  await answerSystemDialog(page, 'Don’t allow');
  await saveScreenshot(page, 'contacts-permission-sheet');
  await submitSheet(page, 'Not now');
  await saveScreenshot(page, 'contacts-blocked');

  for (const [name, contactsPermission, contactCount] of [
    ['denied', 'denied', 40],
    ['limited', 'limited', 40],
    ['empty', 'granted', 0],
    ['list', 'granted', 40],
  ] as const) {
    await getButton(page, 'Back').click();
    await setDevSettings(page, { contactsPermission, contactCount });
    await getButton(page, 'From contacts').click();
    await saveScreenshot(page, `contacts-${name}`);
  }
  await page
    .getByRole('checkbox', { name: /^Caleb/ })
    .first()
    .click();
  await saveScreenshots(page, 'contacts-selected', ['phone', 'small']);
  await page.getByRole('searchbox').fill('rosa');
  await page.getByRole('checkbox', { name: /^Rosa/ }).click();
  await saveScreenshot(page, 'contacts-several-numbers');
});

test('paste', async ({ openDevice }) => {
  const page = await openDevice(await createEventWithGuests());
  await getButton(page, 'Paste a list').click();
  await saveScreenshot(page, 'paste-empty');
  await getButton(page, 'Back').click();
  await pasteText(page, PASTED_TEXT);
  await saveScreenshots(page, 'paste-review', ['phone', 'small']);
  await page.getByRole('textbox', { name: /for Omar Haddad/ }).fill('202-555-0166');
  for (const name of ['Tess Novak', 'wes@example.com', 'Uma Jensen']) await getButton(page, `Skip ${name}`).click();
  await page.mouse.wheel(0, 600);
  await saveScreenshot(page, 'paste-review-fixed');
  await getButton(page, 'Add 9 guests').click();
  await getButton(page, 'Choose 3 to keep').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'guests-choose');
});

test('saved lists', async ({ openDevice }) => {
  const { host, path } = await createEventWithGuests(true);
  await createList(host, 'Alder Lane neighbors', ['Bo Lindqvist', ...NAMES]);
  await createList(host, 'Book club', NAMES.slice(3));
  const familyId = await createList(host, 'Family', ['Meera Shah', 'Raj Shah']);
  const page = await openDevice({ host, path });
  await getButton(page, 'Save list').click();
  await saveScreenshot(page, 'lists-save');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await getButton(page, 'Saved lists').click();
  await page.getByRole('checkbox', { name: /^Alder Lane/ }).click();
  await saveScreenshots(page, 'lists-pick', ['phone', 'small']);
  await getButton(page, /^Choose people/).click();
  await saveScreenshot(page, 'lists-pick-people');

  await page.goto(`/lists/${familyId}`);
  await page.getByText('2 people').waitFor();
  await saveScreenshots(page, 'lists-editor', ['phone', 'tablet']);
  await setDevSettings(page, { network: 'offline' });
  await addPersonByHand(page, { name: 'Isha Shah', phone: '202 555 0177' });
  await getButton(page, 'List options').click();
  await saveScreenshot(page, 'lists-editor-offline-menu');
  await page.goto('/lists');
  await page.getByText('Book club').waitFor();
  await saveScreenshot(page, 'lists');
});

test('saved lists: signed out and missing', async ({ openDevice }) => {
  const page = await openDevice({ path: '/lists' });
  await page.getByText('No saved lists yet').waitFor();
  await saveScreenshot(page, 'lists-empty');
  await page.goto(`/lists/${randomUUID()}`);
  await page.getByText('This list no longer exists').waitFor();
  await saveScreenshot(page, 'lists-missing');
});

test('guests: over the free limit after an offline edit', async ({ openDevice }) => {
  const host = await createHost();
  const eventId = await createEvent(host);
  await addGuests(host, eventId, GUESTS);
  const page = await openDevice({ host, path: `/event/${eventId}/guests` });
  await page.getByText('2 of 3 guests').waitFor();
  await setDevSettings(page, { network: 'offline' });
  await addPersonByHand(page, { name: 'Rosa Ruiz', email: 'rosa@example.com' });
  await addGuests(host, eventId, [{ name: 'Dev Kapoor' }]);
  await setDevSettings(page, { network: 'online' });
  await page.getByText('4 of 3 guests').waitFor();
  await saveScreenshots(page, 'guests-over-limit', ['phone', 'small']);
});

test('guests: not downloaded yet', async ({ openDevice }) => {
  const { host, path } = await createEventWithGuests();
  const page = await openDevice({ host, path: '/lists', settings: { network: 'offline' } });
  await page.getByRole('heading', { name: 'Saved lists', exact: true }).waitFor();
  await page.route(/\/events\/[\w-]{36}/, (route) => route.abort());
  await setDevSettings(page, { network: 'online' });
  await page.goto(path);
  await page.getByText('The guests didn’t load').waitFor();
  await saveScreenshot(page, 'guests-unavailable');
});
