import { createHost, createSentEvent, getData, markGuestOpened, submitReply } from '../support/api';
import { answerComposer, answerSystemDialog, getDeviceActivity } from '../support/device';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, sendReply, submitField } from '../support/guestPage';

const GUESTS = [{ name: 'Ann Lee' }, { name: 'Bo Ruiz' }, { name: 'Cy Park' }];

test('a guest who opens the link shows as opened', async ({ openDevice, openGuestLink }) => {
  const host = await createHost();
  const event = await createSentEvent(host, GUESTS);
  const page = await openDevice({ host, path: '/replies' });
  await expect(page.getByRole('button', { name: 'Ann Lee, Unopened' })).toBeVisible();

  await openGuestLink(event.guests[0].url);

  await expect(page.getByRole('button', { name: 'Ann Lee, Waiting, Opened' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bo Ruiz, Unopened' })).toBeVisible();
});

test('a yes for three raises the headcount by three and lists the companion', async ({ openDevice, openGuestLink }) => {
  const host = await createHost();
  const event = await createSentEvent(host, GUESTS);
  const page = await openDevice({ host, path: '/replies' });
  await expect(page.getByRole('heading', { name: '0 coming' })).toBeVisible();

  const guestPage = await openGuestLink(event.guests[0].url);
  await chooseAnswer(guestPage, 'Yes');
  await guestPage.getByRole('spinbutton', { name: 'Party size' }).fill('3');
  await guestPage.getByRole('textbox', { name: 'Name of guest 1' }).fill('Joel');
  await sendReply(guestPage);

  await expect(page.getByRole('heading', { name: '3 coming' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ann Lee, Yes · 3, With Joel' })).toBeVisible();
});

for (const composer of ['ios', 'android'] as const) {
  test(`Remind unopened opens the ${composer} composer only for the unopened guest and counts the reminder`, async ({
    openDevice,
  }) => {
    const host = await createHost();
    const event = await createSentEvent(host, GUESTS);
    await markGuestOpened(event.guests[0].url);
    await markGuestOpened(event.guests[1].url);
    const page = await openDevice({ host, path: '/replies', settings: { composer } });

    await page.getByRole('button', { name: 'Remind 1 unopened' }).click();
    await page.getByRole('button', { name: 'Text Cy' }).click();
    await answerComposer(page);
    if (composer === 'android') await page.getByRole('button', { name: 'Yes, it’s sent' }).click();

    const getReminderCounts = async () =>
      (
        await getData(host.api.GET('/events/{eventId}/replies', { params: { path: { eventId: event.id } } }))
      ).guests.map((guest) => guest.reminderCount);
    await expect.poll(getReminderCounts).toEqual([0, 0, 1]);
    expect((await getDeviceActivity(page)).composedMessages).toMatchObject([{ recipients: [event.guests[2].phone] }]);
  });
}

test('a refused calendar permission is explained and adds nothing', async ({ openDevice }) => {
  const host = await createHost();
  await createSentEvent(host, GUESTS);
  const page = await openDevice({ host, path: '/replies' });

  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await answerSystemDialog(page, 'Don’t allow');

  await expect(page.getByText('Calendar access is off')).toBeVisible();
  expect((await getDeviceActivity(page)).calendarEntries).toEqual({});
});

test('merging a duplicate from the group link leaves one guest with the newest reply', async ({
  openDevice,
  openGuestLink,
}) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann Lee' }], { groupLinkEnabled: true });
  const guestPage = await openGuestLink(String(event.groupUrl));
  await submitField(guestPage, 'Your name', 'Ann Lee');
  await chooseAnswer(guestPage, 'Yes');
  await sendReply(guestPage);
  await expect(guestPage.getByRole('heading', { name: /See you there/ })).toBeVisible();
  const page = await openDevice({ host, path: '/replies' });

  await page.getByRole('button', { name: /Possible duplicate/ }).click();
  await page.getByRole('button', { name: /^Merge with Ann Lee/ }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();

  await expect(page.getByText('1 of 1 guest replied')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ann Lee, Yes' })).toBeVisible();
});

test('the scoreboard of a half-folded phone moves as replies arrive', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createSentEvent(host, GUESTS);
  const page = await openDevice({ host, path: '/replies', size: 'halfFold' });
  await expect(page.getByTestId('scoreboard')).toBeVisible();

  await submitReply(event.guests[1].url, { partySize: 4 });

  await expect(page.getByRole('heading', { name: '4 coming' })).toBeVisible();
  await expect(page.getByLabel('Bo Ruiz, party of 4')).toContainText('Just now');
});
