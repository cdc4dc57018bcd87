import type { EventFields } from '../../client/src/api/types';
import { addGuests, createEvent, createHost, createSentEvent, getData } from '../support/api';
import {
  answerComposer,
  type DeviceOptions,
  getButton,
  getClipboardText,
  type OpenDevice,
  pressButton,
  setDevSettings,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, sendReply, submitField } from '../support/guestPage';
import { submitSheet } from '../support/guests';

const ANN = { name: 'Ann Lee', phone: '+12025550114' };
const BO = { name: 'Bo Lind', phone: '+12025550127' };

async function openSendScreen(
  openDevice: OpenDevice,
  settings: DeviceOptions['settings'] = {},
  fields: Partial<EventFields> = {},
) {
  const host = await createHost();
  const eventId = await createEvent(host, fields);
  await addGuests(host, eventId, [ANN, BO]);
  const page = await openDevice({ host, path: `/event/${eventId}/send`, settings });
  const getStatuses = async () => {
    const { guests } = await getData(host.api.GET('/events/{eventId}/replies', { params: { path: { eventId } } }));
    return guests.map(({ status }) => status);
  };
  return { page, getStatuses };
}

test('sending a second free event opens Unlock', async ({ openDevice }) => {
  const host = await createHost();
  await createSentEvent(host, [ANN]);
  const eventId = await createEvent(host, { title: 'Second party' });
  await addGuests(host, eventId, [BO]);
  const page = await openDevice({ host, path: `/event/${eventId}/guests` });

  await pressButton(page, 'Send');

  await expect(page.getByRole('heading', { name: 'Keep celebrating' })).toBeVisible();
  await pressButton(page, 'Unlock All for $9.99');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Text Bo')).toBeVisible();
});

test('on iOS, only the guest whose text was sent shows as sent', async ({ openDevice }) => {
  const { page, getStatuses } = await openSendScreen(openDevice, { composer: 'ios' });

  await pressButton(page, 'Text Ann');
  await answerComposer(page, 'Send');

  await expect(getButton(page, 'Ann Lee, Sent')).toBeVisible();
  await expect(getButton(page, 'Bo Lind, Up next')).toBeVisible();
  await expect.poll(getStatuses).toEqual(['unopened', 'unsent']);
});

test('on Android, only the guest whose text was confirmed shows as sent', async ({ openDevice }) => {
  const { page, getStatuses } = await openSendScreen(openDevice, { composer: 'android' });

  await pressButton(page, 'Text Ann');
  await answerComposer(page, 'Send');
  await pressButton(page, 'Sent. Next: Bo');
  await answerComposer(page, 'Cancel');
  await pressButton(page, 'Didn’t send');

  await expect(getButton(page, 'Ann Lee, Sent')).toBeVisible();
  await expect(getButton(page, 'Bo Lind, Up next')).toBeVisible();
  await expect.poll(getStatuses).toEqual(['unopened', 'unsent']);
});

test('a send and its undo made offline reach the server in order', async ({ openDevice }) => {
  const { page, getStatuses } = await openSendScreen(openDevice);
  await expect(getButton(page, 'Text Ann')).toBeVisible();
  await setDevSettings(page, { network: 'offline' });
  for (const label of ['Text Ann', 'Text Bo']) {
    await pressButton(page, label);
    await answerComposer(page);
  }
  await pressButton(page, 'Ann Lee, Sent');
  await submitSheet(page, 'Mark as not sent');
  await expect(getButton(page, 'Text Ann')).toBeVisible();

  await page.reload();
  await setDevSettings(page, { network: 'online' });

  await expect.poll(getStatuses).toEqual(['unsent', 'unopened']);
});

test('a guest of a group text replies as their existing row', async ({ openDevice, openGuestLink }) => {
  const { page, getStatuses } = await openSendScreen(openDevice);
  await pressButton(page, 'Group text');
  await pressButton(page, 'Text 2 guests');
  const { body } = await answerComposer(page);
  await expect.poll(getStatuses).toEqual(['unopened', 'unopened']);

  const guestPage = await openGuestLink(body.split('\n').at(-1)!);
  await submitField(guestPage, 'Your phone number', '(202) 555-0127');
  await chooseAnswer(guestPage, 'Yes');
  await sendReply(guestPage);

  await expect.poll(getStatuses).toEqual(['unopened', 'yes']);
});

test('replacing the group link revokes the old one', async ({ openDevice }) => {
  const { page } = await openSendScreen(openDevice, {}, { groupLinkEnabled: true });
  await pressButton(page, 'Copy group link');
  const oldUrl = await getClipboardText(page);

  await pressButton(page, 'Group link options');
  await submitSheet(page, /^Replace the link/);
  await submitSheet(page, 'Replace link');
  await expect(page.getByText('You have a new group link')).toBeVisible();
  await pressButton(page, 'Copy group link');

  const responses = await Promise.all([fetch(oldUrl), fetch(await getClipboardText(page))]);
  expect(responses.map(({ status }) => status)).toEqual([410, 200]);
});
