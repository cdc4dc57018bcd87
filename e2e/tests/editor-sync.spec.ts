import { createHost, createSentEvent, deleteEvent, fetchEvent } from '../support/api';
import { pressButton, setDevSettings } from '../support/device';
import { getField, getSaveStatus, openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';

test('a reload in the middle of a sentence loses nothing', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/barbecue' });
  await pressButton(page, 'Use this design');
  await getField(page, 'Message').pressSequentially('The grill is hot at s');
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('The grill is hot at s');
});

test('offline edits reach the server on reconnect', async ({ openDevice }) => {
  const { page, host, eventId } = await openEditor(openDevice);
  await setDevSettings(page, { network: 'offline' });
  await getField(page, 'Place').fill('The rooftop');
  await expect(getSaveStatus(page)).toHaveText('Saved on this phone');
  await setDevSettings(page, { network: 'online' });
  await expect(getSaveStatus(page)).toHaveText('Saved');
  expect((await fetchEvent(host, eventId)).place).toBe('The rooftop');
});

test('text typed during a slow upload is kept', async ({ openDevice }) => {
  const { page, host, eventId } = await openEditor(openDevice, { message: '' });
  const message = 'Bring a blanket and your appetite. Dogs welcome!';
  await setDevSettings(page, { network: 'slow' });
  await getField(page, 'Message').pressSequentially(message, { delay: 100 });
  await expect.poll(async () => (await fetchEvent(host, eventId)).message).toBe(message);
});

test('an edit is retried after the server fails', async ({ openDevice }) => {
  const { page, host, eventId } = await openEditor(openDevice);
  const failure = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' } };
  await page.route(`**/events/${eventId}`, (route) => route.fulfill(failure));
  await getField(page, 'Place').fill('The rooftop');
  await expect(getSaveStatus(page)).toHaveText('Saved on this phone');
  await page.unrouteAll();
  await expect.poll(async () => (await fetchEvent(host, eventId)).place).toBe('The rooftop');
});

test.describe('two devices', () => {
  test('edits to different fields are both kept', async ({ openDevice }) => {
    const { page: phone, host, path } = await openEditor(openDevice);
    const tablet = await openDevice({ host, path, size: 'tablet' });
    await setDevSettings(phone, { network: 'offline' });
    await getField(phone, 'Place').fill('The rooftop');
    await getField(tablet, 'Message').fill('Dogs welcome!');
    await expect(getSaveStatus(tablet)).toHaveText('Saved');
    await setDevSettings(phone, { network: 'online' });
    await expect(getField(phone, 'Message')).toHaveValue('Dogs welcome!');
    await expect(getField(tablet, 'Place')).toHaveValue('The rooftop');
  });

  test('the other text is offered when both changed one field', async ({ openDevice }) => {
    const { page: phone, host, path, eventId } = await openEditor(openDevice);
    const tablet = await openDevice({ host, path, size: 'tablet' });
    await setDevSettings(phone, { network: 'offline' });
    await getField(phone, 'Message').fill('From the phone');
    await getField(tablet, 'Message').fill('From the tablet');
    await expect.poll(async () => (await fetchEvent(host, eventId)).message).toBe('From the tablet');
    await setDevSettings(phone, { network: 'online' });
    await expect(getField(tablet, 'Message')).toHaveValue('From the phone');
    await pressButton(phone, 'Use this one');
    await expect(getField(tablet, 'Message')).toHaveValue('From the tablet');
  });

  test('an event deleted elsewhere is shown as gone', async ({ openDevice }) => {
    const { page, host, eventId } = await openEditor(openDevice);
    await deleteEvent(host, eventId);
    await expect(page.getByText('This event is gone')).toBeVisible();
  });

  test('unsynced edits to an event deleted elsewhere continue in a new draft', async ({ openDevice }) => {
    const { page, host, eventId } = await openEditor(openDevice);
    await setDevSettings(page, { network: 'offline' });
    await getField(page, 'Message').fill('Still typing');
    await deleteEvent(host, eventId);
    await setDevSettings(page, { network: 'online' });
    await expect(page).not.toHaveURL(new RegExp(eventId));
    await expect(getField(page, 'Message')).toHaveValue('Still typing');
  });
});

test('guests see a new place only after Save changes', async ({ openDevice, openGuestLink }) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann' }], { place: '48 Alder Lane' });
  const page = await openDevice({ host, path: `/event/${event.id}/edit` });
  await getField(page, 'Place').fill('The rooftop');
  const guestPage = await openGuestLink(event.guests[0].url);
  await expect(guestPage.locator('body')).toContainText('48 Alder Lane');

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Tell your guests');
  await expect(page).toHaveURL(/send\?.*kind=update/);
  await guestPage.reload();
  await expect(guestPage.locator('body')).toContainText('The rooftop');
});
