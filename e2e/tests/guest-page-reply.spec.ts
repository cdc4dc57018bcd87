import { randomUUID } from 'node:crypto';

import { editEvent, submitReply } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  claimDishForSecondGuest,
  createInvitation,
  getReplies,
  removeGuest,
  sendReply,
} from '../support/guestPage';

test('a yes takes two taps', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);

  await chooseAnswer(page, 'Yes');
  await sendReply(page);

  await expect(page.getByRole('heading', { name: 'See you there, Ann' })).toBeFocused();
  expect((await getReplies(invitation)).headcount).toBe(1);
});

test('party size, companions, dishes and the note reach the host', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);

  await chooseAnswer(page, 'Yes');
  await page.getByRole('spinbutton', { name: 'Party size' }).fill('3');
  await page.getByRole('textbox', { name: 'Name of guest 2' }).fill(' Mia ');
  await page.getByRole('checkbox', { name: 'Lemonade' }).check();
  await page.getByRole('button', { name: 'Increase quantity of Lemonade' }).click();
  await page.getByRole('textbox', { name: 'Note to the host' }).fill('Can’t wait!');
  await sendReply(page);

  await expect(page.getByText('Party of 3, bringing Lemonade ×2')).toBeVisible();
  expect((await getReplies(invitation)).guests[0]).toMatchObject({
    partySize: 3,
    companionNames: ['Mia'],
    noteToHost: 'Can’t wait!',
    claims: [{ dishId: invitation.dishIdByName.Lemonade, quantity: 2 }],
  });
});

test('a typed party size is kept between 1 and 20', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation()).url);
  const partySize = page.getByRole('spinbutton', { name: 'Party size' });
  await chooseAnswer(page, 'Yes');

  for (const [typed, expected] of Object.entries({ '99': '20', '0': '1', '': '1' })) {
    await partySize.fill(typed);
    await partySize.blur();
    await expect(partySize).toHaveValue(expected);
  }
});

test('lowering and raising the party size keeps a typed name', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation()).url);
  await chooseAnswer(page, 'Yes');
  await page.getByRole('button', { name: 'Increase party size' }).click();
  await page.getByRole('textbox', { name: 'Name of guest 1' }).fill('Joel');

  await page.getByRole('button', { name: 'Decrease party size' }).click();
  await page.getByRole('button', { name: 'Increase party size' }).click();

  await expect(page.getByRole('textbox', { name: 'Name of guest 1' })).toHaveValue('Joel');
});

test('a reload before sending keeps the typed names and note', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation()).url);
  await chooseAnswer(page, 'Yes');
  await page.getByRole('button', { name: 'Increase party size' }).click();
  await page.getByRole('textbox', { name: 'Name of guest 1' }).fill('Joel');
  await page.getByRole('textbox', { name: 'Note to the host' }).fill('No nuts, please');

  await page.reload();
  await chooseAnswer(page, 'Yes');

  await expect(page.getByRole('textbox', { name: 'Name of guest 1' })).toHaveValue('Joel');
  await expect(page.getByRole('textbox', { name: 'Note to the host' })).toHaveValue('No nuts, please');
});

test('the submit button is on screen beside a long dish list', async ({ openGuestLink }) => {
  const dishes = Array.from({ length: 30 }, (_, index) => ({
    id: randomUUID(),
    name: `Dish ${index}`,
    quantityNeeded: 1,
  }));
  const page = await openGuestLink((await createInvitation({ dishes })).url);

  await chooseAnswer(page, 'Yes');

  await expect(page.getByRole('button', { name: 'Send reply' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeInViewport();
});

test('a returning guest sees their answer and changes it', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  await submitReply(invitation.url, { partySize: 2, companionNames: ['Joel'] });
  const page = await openGuestLink(invitation.url);

  await page.getByRole('link', { name: 'Change my reply' }).click();
  await expect(page.getByRole('textbox', { name: 'Name of guest 1' })).toHaveValue('Joel');
  await chooseAnswer(page, 'No');
  await sendReply(page);

  await expect(page.getByRole('heading', { name: 'We’ll miss you, Ann' })).toBeVisible();
  expect((await getReplies(invitation)).headcount).toBe(0);
});

test('a dish that another guest claimed shows "Already covered"', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  await claimDishForSecondGuest(invitation, 'Peach cobbler');
  const page = await openGuestLink(invitation.url);

  await chooseAnswer(page, 'Yes');

  const row = page.getByRole('listitem').filter({ hasText: 'Peach cobbler' });
  await expect(row.getByText('Already covered')).toBeVisible();
  await expect(row.getByRole('checkbox')).toBeDisabled();
});

test('a claim that loses the race keeps the reply and the other dishes', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);
  await chooseAnswer(page, 'Yes');
  await page.getByRole('checkbox', { name: 'Peach cobbler' }).check();
  await page.getByRole('checkbox', { name: 'Lemonade' }).check();
  await claimDishForSecondGuest(invitation, 'Peach cobbler');

  await sendReply(page);

  await expect(page.getByText('Your yes is saved. Someone else just took Peach cobbler.')).toBeVisible();
  await expect(page.getByText('Already covered').filter({ visible: true })).toHaveCount(1);
  expect((await getReplies(invitation)).guests[0].status).toBe('yes');
  await sendReply(page);
  await expect(page.getByText('You’re going, bringing Lemonade')).toBeVisible();
});

test('a dish that the host removed meanwhile leaves the form', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);
  await chooseAnswer(page, 'Yes');
  await page.getByRole('checkbox', { name: 'Lemonade' }).check();
  await editEvent(invitation.host, invitation.id, { dishes: [] });

  await sendReply(page);

  await expect(page.getByText('Lemonade is no longer on the list.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a failed save keeps the values and can be repeated', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);
  await chooseAnswer(page, 'Maybe');
  await page.getByRole('textbox', { name: 'Note to the host' }).fill('Depends on the sitter');

  await page.context().setOffline(true);
  await sendReply(page);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await page.context().setOffline(false);
  await sendReply(page);

  await expect(page.getByRole('heading', { name: 'Hope you can come, Ann' })).toBeVisible();
  expect((await getReplies(invitation)).guests[0].noteToHost).toBe('Depends on the sitter');
});

test('an error page from a proxy is reported in the form', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation()).url);
  await page.route('**/reply', (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }));

  await chooseAnswer(page, 'Yes');
  await sendReply(page);

  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
});

test('a guest who was removed while replying sees that the link is gone', async ({ openGuestLink }) => {
  const invitation = await createInvitation();
  const page = await openGuestLink(invitation.url);
  await removeGuest(invitation, invitation.guests[0].id);

  await chooseAnswer(page, 'Yes');
  await sendReply(page);

  await expect(page.getByRole('heading', { name: 'This invitation is no longer available' })).toBeVisible();
});

test('a guest replies with the keyboard alone', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation({ potluck: false })).url);
  await page.getByRole('link', { name: 'Add to calendar' }).focus();

  for (const key of ['Tab', 'Space', 'Tab', 'Tab', 'Tab', 'Enter', 'Tab', 'Tab', 'Tab', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect(page.getByText('Party of 2')).toBeVisible();
});
