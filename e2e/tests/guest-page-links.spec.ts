import { moveEventToPast } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  createInvitation,
  getReplies,
  PERSONAL_NOTE,
  recordSent,
  removeGuest,
  sendGroupText,
  sendReply,
  sendThankYou,
  submitField,
} from '../support/guestPage';

test.describe('group link', () => {
  test('a visitor joins, replies and copies their own link', async ({ openGuestLink }) => {
    const invitation = await createInvitation();
    const page = await openGuestLink(invitation.groupUrl!, { permissions: ['clipboard-read', 'clipboard-write'] });

    await page.getByRole('textbox', { name: 'Phone or email' }).fill('(240) 555-0177');
    await submitField(page, 'Your name', 'Rosa Ramos');
    await chooseAnswer(page, 'Yes');
    await sendReply(page);
    await page.getByRole('heading', { name: 'See you there, Rosa' }).waitFor();
    await page.getByRole('button', { name: 'Copy' }).click();

    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
    expect((await getReplies(invitation)).guests.at(-1)).toMatchObject({ phone: '+12405550177', status: 'yes' });
  });

  test('the same name on the same browser continues as the same guest', async ({ openGuestLink }) => {
    const invitation = await createInvitation();
    const page = await openGuestLink(invitation.groupUrl!);
    await submitField(page, 'Your name', 'Rosa Ramos');
    await page.getByRole('heading', { name: 'Hi Rosa' }).waitFor();
    const ownUrl = page.url();

    await page.goto(invitation.groupUrl!);
    await expect(page.getByRole('link', { name: 'Continue as Rosa Ramos' })).toBeVisible();
    await submitField(page, 'Your name', ' rosa  RAMOS');

    await expect(page).toHaveURL(ownUrl);
  });

  test('the same name on another browser is another guest', async ({ openGuestLink }) => {
    const invitation = await createInvitation();
    const page = await openGuestLink(invitation.groupUrl!);

    await submitField(page, 'Your name', 'Ann Whitfield');

    await page.getByRole('heading', { name: 'Hi Ann' }).waitFor();
    await expect(page.getByText(PERSONAL_NOTE)).toHaveCount(0);
    expect((await getReplies(invitation)).guests).toHaveLength(3);
  });

  test('a guest whom the host removed can join again', async ({ openGuestLink }) => {
    const invitation = await createInvitation();
    const page = await openGuestLink(invitation.groupUrl!);
    await submitField(page, 'Your name', 'Rosa');
    await page.getByRole('heading', { name: 'Hi Rosa' }).waitFor();
    await removeGuest(invitation, (await getReplies(invitation)).guests[2].id);

    await page.goto(invitation.groupUrl!);
    await submitField(page, 'Your name', 'Rosa');

    await expect(page.getByRole('heading', { name: 'Hi Rosa' })).toBeVisible();
  });

  test('an incomplete phone number is reported beside its field', async ({ openGuestLink }) => {
    const page = await openGuestLink((await createInvitation()).groupUrl!);
    const contact = page.getByRole('textbox', { name: 'Phone or email' });

    await contact.fill('555-01');
    await submitField(page, 'Your name', 'Rosa');

    await expect(contact).toHaveAccessibleErrorMessage(/full phone number/);
    await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Rosa');
  });

  test('a list that filled up while the page was open says so', async ({ openGuestLink }) => {
    const { groupUrl } = await createInvitation({}, { isUnlocked: false });
    const [firstPage, secondPage] = [await openGuestLink(groupUrl!), await openGuestLink(groupUrl!)];
    await submitField(firstPage, 'Your name', 'Rosa');
    await firstPage.getByRole('heading', { name: 'Hi Rosa' }).waitFor();

    await submitField(secondPage, 'Your name', 'Dev');

    await expect(secondPage.getByRole('heading', { name: 'This guest list is full' })).toBeVisible();
  });
});

test.describe('group text', () => {
  test('the number continues as its guest, without the personal note', async ({ openGuestLink }) => {
    const page = await openGuestLink(await sendGroupText(await createInvitation()));

    await submitField(page, 'Your phone number', '301.555.0142');

    await expect(page.getByRole('heading', { name: 'Hi Ann' })).toBeVisible();
    await expect(page.getByText(PERSONAL_NOTE)).toHaveCount(0);
  });

  test('a second browser is told to ask the host', async ({ openGuestLink }) => {
    const url = await sendGroupText(await createInvitation());
    const [firstPage, secondPage] = [await openGuestLink(url), await openGuestLink(url)];
    await submitField(firstPage, 'Your phone number', '3015550142');
    await firstPage.getByRole('heading', { name: 'Hi Ann' }).waitFor();

    await submitField(secondPage, 'Your phone number', '3015550142');

    await expect(secondPage.getByText('Ask the host for your own link')).toBeVisible();
  });

  test('the number leads to the thank-you card after the event', async ({ openGuestLink }) => {
    const invitation = await createInvitation();
    const url = await sendGroupText(invitation);
    await moveEventToPast(invitation.host, invitation.id);
    await sendThankYou(invitation, 'What a night!', 0);
    const page = await openGuestLink(url);

    await submitField(page, 'Your phone number', '+1 301 555 0142');

    await expect(page.getByText('What a night!')).toBeVisible();
  });
});

test.describe('opened', () => {
  test('a visible page marks its guest as opened', async ({ openGuestLink }) => {
    const invitation = await createInvitation();

    await openGuestLink(invitation.url);

    await expect.poll(async () => (await getReplies(invitation)).guests[0].status).toBe('waiting');
  });

  test('a guest who got the link by email counts only after three seconds', async ({ createPage }) => {
    const invitation = await createInvitation({}, { firstGuest: { name: 'Ann', email: 'ann@example.com' } });
    await recordSent(invitation, { kind: 'reminder', sentVia: 'email' });
    const page = await createPage({ reducedMotion: 'reduce' });
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(60_000);
    await page.goto(invitation.url);

    await page.clock.runFor(2900);
    expect((await getReplies(invitation)).guests[0].status).toBe('unopened');
    await page.clock.runFor(200);

    await expect.poll(async () => (await getReplies(invitation)).guests[0].status).toBe('waiting');
  });
});
