import type { Page } from '@playwright/test';

import { fillCredentials } from '../support/account';
import { createEmailAddress, createHost, moveEventToPast, submitReply } from '../support/api';
import { answerComposer, answerSystemDialog, getClipboardText, pressButton, saveScreenshot } from '../support/device';
import { getField } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, sendReply, submitField } from '../support/guestPage';
import { pasteText, submitSheet } from '../support/guests';

const contextOptions = { reducedMotion: 'reduce' } as const;
const FIRST_NAMES = ['Ann', 'Bo', 'Rosa', 'Dev', 'Keira', 'Owen', 'Imani', 'Theo'];
const LAST_NAMES = ['Whitaker', 'Ruiz', 'Kapoor', 'Petrov', 'Brooks'];
const GUEST_LINES = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`)).map(
  (name, index) => `${name}, 202-555-${String(100 + index).padStart(4, '0')}`,
);

async function startDraft(page: Page, query: string, title: string): Promise<void> {
  await pressButton(page, /^(Browse designs|Create an event)$/);
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: query }).last().click();
  await pressButton(page, 'Use this design');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Hosted by').fill('Priya');
  await pressButton(page, /^Next Saturday/);
  await getField(page, 'Place').fill('48 Alder Lane');
}

function openGuestsStep(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Guests', exact: true }).last().click();
}

/** Texts the next guest and returns their link. */
async function textNextGuest(page: Page): Promise<string> {
  await pressButton(page, /^Text \D+$/);
  return (await answerComposer(page)).body.split('\n').at(-1)!;
}

test('a child’s party for 40 families', async ({ openDevice }) => {
  const page = await openDevice({ contextOptions });
  await startDraft(page, 'Kid', 'Mia turns six');
  await saveScreenshot(page, 'party-01-editor');
  await openGuestsStep(page);
  await pasteText(page, GUEST_LINES.join('\n'));
  await saveScreenshot(page, 'party-02-review');
  await pressButton(page, 'Add 40 guests');
  await saveScreenshot(page, 'party-03-unlock');
  await pressButton(page, /^Unlock All for/);
  await saveScreenshot(page, 'party-04-sign-in');
  await pressButton(page, 'Create an account');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillCredentials(page, { email: createEmailAddress(), password: 'correct horse battery' });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'party-05-guests');
  await pressButton(page, 'Send');
  await submitReply(await textNextGuest(page), { partySize: 2, companionNames: ['Leo'] });
  await saveScreenshot(page, 'party-06-send');
  for (const groupSize of [10, 10, 10, 9]) {
    await pressButton(page, 'Group text');
    await saveScreenshot(page, 'party-07-group-text');
    await pressButton(page, `Text ${groupSize} guests`);
    await answerComposer(page);
  }
  await saveScreenshot(page, 'party-08-sent');
  await pressButton(page, 'See replies');
  await saveScreenshot(page, 'party-09-replies');
  await pressButton(page, 'Remind 39 unopened');
  await expect(page.getByRole('heading', { name: '0 of 39 sent' })).toBeVisible();
  await saveScreenshot(page, 'party-10-remind');
});

test('a monthly game night', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const page = await openDevice({ host, contextOptions });
  await startDraft(page, 'Game night', 'Catan night');
  await openGuestsStep(page);
  await pasteText(page, GUEST_LINES.slice(0, 4).join('\n'));
  await pressButton(page, 'Add 4 guests');
  await pressButton(page, 'Save list');
  await page.getByRole('textbox', { name: 'List name' }).fill('Game crew');
  await saveScreenshot(page, 'game-1-save-list');
  await submitSheet(page, 'Save as a new list');
  await pressButton(page, 'Send');
  for (let index = 0; index < 4; index++) await submitReply(await textNextGuest(page));
  const eventId = /event\/([^/]+)/.exec(page.url())![1];
  await pressButton(page, 'Done');
  await saveScreenshot(page, 'game-2-events');

  await moveEventToPast(host, eventId, 20);
  await page.reload();
  await page.getByRole('radio', { name: 'Past 1' }).waitFor();
  await saveScreenshot(page, 'game-3-next-month');
  await pressButton(page, /^Reuse/);
  await page.getByRole('radio', { name: /of the month/ }).click();
  await saveScreenshot(page, 'game-4-reuse');
  await pressButton(page, 'Create draft');
  await getField(page, 'Title').waitFor();
  await saveScreenshot(page, 'game-5-draft');
  await openGuestsStep(page);
  await saveScreenshot(page, 'game-6-guests');
  await pressButton(page, 'Send');
  await expect(page.getByRole('heading', { name: '0 of 4 sent' })).toBeVisible();
  await saveScreenshot(page, 'game-7-send');
});

test('a potluck by group link', async ({ openDevice, openGuestLink }) => {
  const host = await createHost({ isUnlocked: true });
  const page = await openDevice({ host, contextOptions });
  await startDraft(page, 'Dinner party', 'Block potluck');
  await page.getByRole('switch', { name: /^Potluck/ }).click();
  await saveScreenshot(page, 'potluck-01-toggle');
  await pressButton(page, 'Add a dish');
  for (const dishName of ['Lasagna', 'Pecan pie']) {
    await getField(page, 'Dish').fill(dishName);
    await pressButton(page, 'Add dish');
  }
  await saveScreenshot(page, 'potluck-02-dishes');
  await submitSheet(page, 'Done');
  await openGuestsStep(page);
  await page.getByRole('switch', { name: /^Or share one link/ }).click();
  await saveScreenshot(page, 'potluck-03-guests');
  await pressButton(page, 'Send');
  await pressButton(page, 'Share the link');
  await answerSystemDialog(page, 'Share');
  await saveScreenshot(page, 'potluck-04-shared');
  await pressButton(page, 'Copy group link');
  const groupUrl = /http\S+/.exec(await getClipboardText(page))![0];
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Replies' }).click();
  await saveScreenshot(page, 'potluck-05-no-replies');

  const guestPage = await openGuestLink(groupUrl, contextOptions);
  await saveScreenshot(guestPage, 'potluck-06-join');
  await submitField(guestPage, 'Your name', 'Rosa Ruiz');
  await chooseAnswer(guestPage, 'Yes');
  await guestPage.getByRole('checkbox', { name: 'Lasagna' }).check();
  await saveScreenshot(guestPage, 'potluck-07-claim');
  await sendReply(guestPage);
  await expect(page.getByRole('heading', { name: '1 coming' })).toBeVisible();
  await saveScreenshot(guestPage, 'potluck-08-replied');
  await saveScreenshot(page, 'potluck-09-replies');
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: /^Block potluck/ }).click();
  await saveScreenshot(page, 'potluck-10-overview');
});
