import type { Page } from '@playwright/test';
import path from 'node:path';

import { editEvent, getInstantInDays, moveEventToPast, submitReply } from '../support/api';
import { DEVICE_SIZES, saveScreenshot } from '../support/device';
import { test } from '../support/fixtures';
import {
  chooseAnswer,
  claimDishForSecondGuest,
  createInvitation,
  replyYesForOthers,
  sendGroupText,
  sendReply,
  sendThankYou,
  submitField,
} from '../support/guestPage';
import { OUTPUT_DIRECTORY } from '../support/paths';

const INTRO_DURATION_MS = 2200;
const STILL = { reducedMotion: 'reduce' } as const;
const BIRTHDAY = { occasionId: 'birthday', designId: 'birthday-cake', title: 'Clara turns thirty' };
const DIWALI = { occasionId: 'diwali', designId: 'diwali-lamps', title: 'Diwali at ours' };
const THANK_YOU_MESSAGE =
  'You made Clara’s night. Thank you for the toasts, the dancing and for staying until the last candle.';
const ATTENDEE_NAMES = [
  ...['Bo Lindqvist', 'Rosa Ramos', 'Dev Kapoor', 'Keira Park', 'Owen Adeyemi', 'Grace Kim', 'Theo Martin'],
  ...['ليلى حداد', 'Zoë O’Brien', 'Aunt May', 'Marcus Bell', 'Ines Duarte', 'Hana Sato'],
];

/** Saves the whole page at each size, and leaves it at the phone's. */
async function savePages(page: Page, name: string, sizes: ('small' | 'tablet')[] = []) {
  for (const size of [...sizes, 'phone'] as const) {
    await page.setViewportSize(DEVICE_SIZES[size]);
    await page.evaluate(() => document.fonts.ready);
    // From the bottom, the reply bar and the submit button do not lie across the middle of the picture.
    await page.evaluate(() => scrollTo(0, document.body.scrollHeight));
    await page.locator('.reply-bar').waitFor({ state: 'hidden' });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', `guest-page-${name}-${size}.png`),
      fullPage: true,
    });
  }
}

test('invitation, reply and confirmation', async ({ openGuestLink }) => {
  const invitation = await createInvitation({ showAttendees: true }, { otherNames: ATTENDEE_NAMES });
  await replyYesForOthers(invitation);
  await claimDishForSecondGuest(invitation, 'Peach cobbler');
  const page = await openGuestLink(invitation.url);
  await page.getByRole('button', { name: 'Pause animation' }).waitFor();
  await page.waitForTimeout(INTRO_DURATION_MS);
  for (const size of ['small', 'tablet', 'phone'] as const) {
    await page.setViewportSize(DEVICE_SIZES[size]);
    await saveScreenshot(page, `guest-page-first-screen-${size}`);
  }

  await page.getByRole('link', { name: 'Reply', exact: true }).click();
  await saveScreenshot(page, 'guest-page-unanswered-phone');
  await chooseAnswer(page, 'Yes');
  await saveScreenshot(page, 'guest-page-answered-phone');
  await page.getByRole('spinbutton', { name: 'Party size' }).fill('3');
  await page.getByRole('textbox', { name: 'Name of guest 1' }).fill('Joel');
  await page.getByRole('textbox', { name: 'Name of guest 2' }).fill('Mia');
  await page.getByRole('checkbox', { name: 'Potato salad' }).check();
  await savePages(page, 'reply', ['small', 'tablet']);

  await sendReply(page);
  await page.getByRole('heading', { name: /See you there/ }).waitFor();
  await saveScreenshot(page, 'guest-page-celebration-phone');
  await page.locator('.confetti').waitFor({ state: 'detached' });
  await savePages(page, 'confirmed', ['small', 'tablet']);
});

test('maybe and no', async ({ openGuestLink }) => {
  const { url } = await createInvitation(DIWALI);
  for (const status of ['maybe', 'no'] as const) {
    await submitReply(url, { status, partySize: 2 });
    await savePages(await openGuestLink(url, STILL), status);
  }
});

test('failed save and refused claim', async ({ openGuestLink }) => {
  const invitation = await createInvitation(BIRTHDAY);
  const page = await openGuestLink(invitation.url, STILL);
  await chooseAnswer(page, 'Yes');
  await page.getByRole('checkbox', { name: 'Peach cobbler' }).check();

  await page.context().setOffline(true);
  await sendReply(page);
  await saveScreenshot(page, 'guest-page-failed-save-phone');

  await page.context().setOffline(false);
  await claimDishForSecondGuest(invitation, 'Peach cobbler');
  await sendReply(page);
  await page.getByText('Your yes is saved').waitFor();
  await saveScreenshot(page, 'guest-page-already-covered-phone');
});

test('updated, in another zone, with long text', async ({ openGuestLink }) => {
  const invitation = await createInvitation({
    ...DIWALI,
    title:
      'An evening of lamps, sweets and far too many card games with the Venkataraman-Okonkwo family and all our neighbours 🪔',
    hostName: 'Lakshmi Venkataraman and Chukwuemeka Okonkwo',
    message: 'Doors open at six.\n\nWear something bright, and come hungry: there will be far too much food.',
  });
  await editEvent(invitation.host, invitation.id, {
    place: 'The community hall behind the old library\n1200 Northwest Massachusetts Avenue, second floor',
    endAt: getInstantInDays(14),
  });
  const page = await openGuestLink(invitation.url, { ...STILL, timezoneId: 'Europe/London' });
  await saveScreenshot(page, 'guest-page-long-text-first-screen-phone');
  await savePages(page, 'long-text', ['small']);
});

test('right-to-left text', async ({ openGuestLink }) => {
  const { url } = await createInvitation(
    {
      ...BIRTHDAY,
      title: 'عيد ميلاد ليلى 🎂',
      hostName: 'سارة و عمر',
      message: 'ننتظركم بكل حب!',
      place: 'شارع النيل 12',
    },
    { firstGuest: { name: 'מרים כהן', note: 'מחכים לך!' } },
  );
  await savePages(await openGuestLink(url, STILL), 'right-to-left');
});

test('group link', async ({ openGuestLink }) => {
  const { groupUrl } = await createInvitation(BIRTHDAY, { isUnlocked: false });
  const page = await openGuestLink(groupUrl!, STILL);
  await savePages(page, 'join', ['tablet']);

  await page.getByRole('button', { name: 'Continue' }).click();
  await saveScreenshot(page, 'guest-page-join-error-phone');
  await submitField(page, 'Your name', 'Rosa Ramos');
  await page.getByRole('heading', { name: 'Hi Rosa' }).waitFor();
  await saveScreenshot(page, 'guest-page-joined-phone');

  await page.goto(groupUrl!);
  await savePages(page, 'full');
});

test('group text', async ({ openGuestLink }) => {
  const page = await openGuestLink(await sendGroupText(await createInvitation(DIWALI)), STILL);
  await submitField(page, 'Your phone number', '301 555 0199');
  await page.getByText('That number isn’t on this invitation').waitFor();
  await savePages(page, 'match');
});

test('ended and no longer available', async ({ openGuestLink }) => {
  const { host, id, url } = await createInvitation();
  await moveEventToPast(host, id);
  await savePages(await openGuestLink(url, STILL), 'ended', ['tablet']);
  await savePages(await openGuestLink(`${url}x`), 'gone', ['tablet']);
});

for (const [photoCount, fields] of [
  [0, DIWALI],
  [1, {}],
  [6, BIRTHDAY],
] as const) {
  test(`thank-you card with ${photoCount} photos`, async ({ openGuestLink }) => {
    const invitation = await createInvitation(fields);
    await moveEventToPast(invitation.host, invitation.id);
    await sendThankYou(invitation, THANK_YOU_MESSAGE, photoCount);
    const page = await openGuestLink(invitation.url, STILL);
    await savePages(page, `thank-you-${photoCount}`, ['small', 'tablet']);

    if (photoCount > 1) {
      await page.getByRole('link', { name: 'Photo 2' }).click();
      await saveScreenshot(page, 'guest-page-photo-phone');
    }
  });
}
