import { addGuests, createEvent, createHost, createSentEvent } from '../support/api';
import { answerSystemDialog, getButton, type OpenDevice, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addPersonByHand,
  createList,
  getPersonRow,
  getServerGuestNames,
  pasteText,
  removePerson,
  submitSheet,
} from '../support/guests';

const FIVE_PEOPLE = ['Ann', 'Bo', 'Cy', 'Dee', 'Ed'].map((name, index) => `${name}, 202-555-014${index}`).join('\n');

async function openGuests(openDevice: OpenDevice, { isUnlocked = false, guestNames = [] as string[] } = {}) {
  const host = await createHost({ isUnlocked });
  const eventId = await createEvent(host);
  if (guestNames.length > 0)
    await addGuests(
      host,
      eventId,
      guestNames.map((name) => ({ name })),
    );
  const page = await openDevice({ host, path: `/event/${eventId}/guests` });
  return { host, eventId, page, getGuestNames: () => getServerGuestNames(host, eventId) };
}

test('the fourth guest of a free account opens the Unlock screen', async ({ openDevice }) => {
  const { page, getGuestNames } = await openGuests(openDevice);
  await addPersonByHand(page, { name: 'Ann', phone: '202-555-0141' });
  await addPersonByHand(page, { name: 'Bo', email: 'bo@example.com' });
  await addPersonByHand(page, { name: 'Cy', phone: '202-555-0143' });
  await expect(page.getByText('3 of 3 guests')).toBeVisible();

  await addPersonByHand(page, { name: 'Dee', phone: '202-555-0144' });

  await expect(page.getByRole('heading', { name: 'Room for everyone' })).toBeVisible();
  await expect.poll(getGuestNames).toEqual(['Ann', 'Bo', 'Cy']);
});

test('a pasted list over the free limit is added whole after the purchase', async ({ openDevice }) => {
  const { page, getGuestNames } = await openGuests(openDevice);
  await pasteText(page, FIVE_PEOPLE);
  await getButton(page, 'Add 5 guests').click();

  await getButton(page, /^Unlock All for/).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: '5 guests' })).toBeVisible();
  await expect.poll(getGuestNames).toEqual(['Ann', 'Bo', 'Cy', 'Dee', 'Ed']);
});

test('a pasted list over the free limit adds the three that the host chooses', async ({ openDevice }) => {
  const { page, getGuestNames } = await openGuests(openDevice);
  await pasteText(page, FIVE_PEOPLE);
  await getButton(page, 'Add 5 guests').click();

  await getButton(page, 'Choose 3 to keep').click();
  for (const name of [/^Bo/, /^Dee/, /^Ed/]) await page.getByRole('checkbox', { name }).click();
  await submitSheet(page, 'Keep 3 guests');

  await expect(page.getByText('3 of 3 guests')).toBeVisible();
  await expect.poll(getGuestNames).toEqual(['Bo', 'Dee', 'Ed']);
});

test('a guest added offline that the server refuses stays until the host chooses', async ({ openDevice }) => {
  const { host, eventId, page, getGuestNames } = await openGuests(openDevice, { guestNames: ['Ann', 'Bo'] });
  await expect(page.getByText('2 of 3 guests')).toBeVisible();
  await setDevSettings(page, { network: 'offline' });
  await addPersonByHand(page, { name: 'Dee', email: 'dee@example.com' });
  await addGuests(host, eventId, [{ name: 'Cy' }]);

  await setDevSettings(page, { network: 'online' });
  await expect(page.getByText('4 of 3 guests')).toBeVisible();
  await getButton(page, 'See options').click();
  await getButton(page, 'Choose 3 to keep').click();
  for (const name of [/^Ann/, /^Cy/, /^Dee/]) await page.getByRole('checkbox', { name }).click();
  await submitSheet(page, 'Keep 3 guests');

  await expect.poll(getGuestNames).toEqual(['Ann', 'Cy', 'Dee']);
});

test('only the chosen contacts reach the server', async ({ openDevice }) => {
  const { page, getGuestNames } = await openGuests(openDevice);
  await getButton(page, 'From contacts').click();
  await getButton(page, 'Continue').click();
  await answerSystemDialog(page, 'Allow');

  await page.getByRole('checkbox', { name: /^Ann Whitaker/ }).click();
  await page.getByRole('searchbox').fill('zoe');
  await page.getByRole('checkbox', { name: /^Zoë/ }).click();
  await getButton(page, 'Add 2 guests').click();

  await expect.poll(getGuestNames).toEqual(['Ann Whitaker', 'Zoë O’Connor']);
});

test('Undo restores a guest whose removal has reached the server', async ({ openDevice }) => {
  const { page, getGuestNames } = await openGuests(openDevice, { guestNames: ['Ann', 'Bo'] });
  await removePerson(page, 'Ann');
  await expect.poll(getGuestNames).toEqual(['Bo']);

  await getButton(page, 'Undo').click();

  await expect.poll(getGuestNames).toEqual(['Ann', 'Bo']);
});

test('removing an invited guest revokes their link', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann' }, { name: 'Bo' }]);
  const page = await openDevice({ host, path: `/event/${event.id}/guests` });

  await removePerson(page, 'Ann');
  await submitSheet(page, 'Remove guest');

  await expect.poll(async () => (await fetch(event.guests[0].url)).status).toBe(410);
});

test('a list of 2,000 people loads into an event, syncs and renders only the visible rows', async ({ openDevice }) => {
  const { host, page, getGuestNames } = await openGuests(openDevice, { isUnlocked: true });
  await createList(
    host,
    'Everyone',
    Array.from({ length: 2000 }, (_, index) => `Guest ${index}`),
  );

  await getButton(page, 'Saved lists').click();
  await page.getByRole('checkbox', { name: /^Everyone/ }).click();
  await getButton(page, 'Add 2,000 new guests').click();

  await expect(getPersonRow(page, 'Guest 0')).toBeVisible();
  expect(await getPersonRow(page, 'Guest \\d+').count()).toBeLessThan(50);
  await expect.poll(getGuestNames).toHaveLength(2000);

  await pasteText(page, 'One Too Many, 202-555-0141');
  await getButton(page, 'Add 1 guest').click();
  await expect(page.getByText(/holds up to 2,000 guests/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getPersonRow(page, 'Guest 0')).toBeVisible();
});
