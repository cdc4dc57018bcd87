import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { moveEventToPast, submitReply } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  claimDishForSecondGuest,
  createInvitation,
  replyYesForOthers,
  sendGroupText,
  sendReply,
  sendThankYou,
} from '../support/guestPage';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
}

function getHorizontalOverflow(page: Page) {
  return page.locator('main').evaluate((main) => main.scrollWidth - main.clientWidth);
}

async function createThankYouUrl(photoCount: number) {
  const invitation = await createInvitation();
  await moveEventToPast(invitation.host, invitation.id);
  await sendThankYou(invitation, 'You made our night.', photoCount);
  return invitation.url;
}

const URL_FACTORY_BY_STATE = {
  invitation: async () => (await createInvitation()).url,
  'reply form': async () => {
    const invitation = await createInvitation({ showAttendees: true });
    await claimDishForSecondGuest(invitation, 'Peach cobbler');
    const claims = [{ dishId: invitation.dishIdByName.Lemonade, quantity: 2 }];
    await submitReply(invitation.url, { partySize: 3, claims });
    return `${invitation.url}?edit`;
  },
  confirmed: async () => {
    const { url } = await createInvitation({ showAttendees: true });
    await submitReply(url, { partySize: 3 });
    return url;
  },
  'group link': async () => (await createInvitation()).groupUrl!,
  'group text': async () => sendGroupText(await createInvitation()),
  ended: async () => {
    const { host, id, url } = await createInvitation();
    await moveEventToPast(host, id);
    return url;
  },
  'thank-you': () => createThankYouUrl(3),
  gone: async () => `${(await createInvitation()).url}x`,
};

for (const [state, createUrl] of Object.entries(URL_FACTORY_BY_STATE)) {
  test(`the ${state} page passes axe and fits 320 px`, async ({ openGuestLink }) => {
    const page = await openGuestLink(await createUrl(), { viewport: SMALLEST_VIEWPORT, reducedMotion: 'reduce' });

    expect(await findAccessibilityViolations(page)).toEqual([]);
    expect(await getHorizontalOverflow(page)).toBe(0);
  });
}

test('a visit makes no third-party request and violates no security policy', async ({ createPage }) => {
  const { url } = await createInvitation();
  const page = await createPage({});
  const origins = new Set<string>();
  const consoleErrors: string[] = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  await page.goto(url);
  await page.getByRole('button', { name: 'Pause animation' }).waitFor();
  await chooseAnswer(page, 'Yes');
  await sendReply(page);
  await page.locator('.confetti').waitFor();

  expect([...origins]).toEqual([new URL(url).origin]);
  expect(consoleErrors).toEqual([]);
});

test('the details show without scripts', async ({ openGuestLink }) => {
  const page = await openGuestLink((await createInvitation()).url, { javaScriptEnabled: false });

  const details = page.getByRole('region', { name: 'Details' });
  await expect(details.getByText('418 Alder Lane')).toBeVisible();
  await expect(details.getByText(/Eastern \w+ Time/)).toBeVisible();
});

test.describe('scene', () => {
  test('it moves until the guest pauses it', async ({ openGuestLink }) => {
    const page = await openGuestLink((await createInvitation()).url);
    const getFrame = () => page.locator('.card-scene').innerHTML();
    await page.getByRole('button', { name: 'Pause animation' }).click();
    const pausedFrame = await getFrame();

    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    expect((await getFrame()) === pausedFrame).toBe(true);
    await page.getByRole('button', { name: 'Play animation' }).click();

    await expect.poll(async () => (await getFrame()) === pausedFrame).toBe(false);
  });

  test('reduced motion shows the poster and downloads no scene', async ({ openGuestLink }) => {
    const page = await openGuestLink((await createInvitation()).url, { reducedMotion: 'reduce' });
    await page.waitForLoadState('networkidle');

    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(urls.filter((url) => /lottie|\.json$/.test(url))).toEqual([]);
    await expect(page.locator('.card-still')).toHaveJSProperty('naturalWidth', 720);
  });

  test('the poster replaces a scene that fails to load', async ({ createPage }) => {
    const page = await createPage({});
    await page.route('**/assets/*.json', (route) => route.abort());

    await page.goto((await createInvitation()).url);

    await expect(page.locator('.card-still')).toHaveJSProperty('naturalWidth', 720);
  });
});

test.describe('title', () => {
  const TITLE_BY_KIND = {
    'wide letters': 'WWWWWWWWWW',
    'one long word': 'Donaudampfschifffahrtsgesellschaftskapitänsgeburtstag',
    '120 capitals': 'MOM AND WOODROW '.repeat(8).slice(0, 120),
    Japanese: '誕生日おめでとう'.repeat(15),
    Arabic: 'حفل عيد ميلاد ليلى الثلاثين مع العائلة والأصدقاء',
    emoji: '🎂🎉🎈'.repeat(8),
  };

  for (const [kind, title] of Object.entries(TITLE_BY_KIND)) {
    test(`${kind} stay inside the title zone`, async ({ openGuestLink }) => {
      const { url } = await createInvitation({ title });
      const page = await openGuestLink(url, { viewport: SMALLEST_VIEWPORT, reducedMotion: 'reduce' });

      const getOverflow = (zone: Element) =>
        Math.max(zone.scrollWidth - zone.clientWidth, zone.scrollHeight - zone.clientHeight);
      await expect.poll(() => page.locator('.card-text').evaluate(getOverflow)).toBeLessThanOrEqual(1);
    });
  }
});

test.describe('time zone', () => {
  const JULY_START = `${new Date().getFullYear() + 1}-07-17T22:00:00.000Z`;

  test('it is not named for a guest in the same zone', async ({ openGuestLink }) => {
    const page = await openGuestLink((await createInvitation({ startAt: JULY_START })).url);

    await expect(page.getByText('Eastern Daylight Time')).toBeHidden();
  });

  test('it is named, with their own time, for a guest elsewhere', async ({ openGuestLink }) => {
    const { url } = await createInvitation({ startAt: JULY_START });
    const page = await openGuestLink(url, { timezoneId: 'America/Los_Angeles' });

    await expect(page.getByText(/Eastern Daylight Time · \w{3} 3\sPM for you/)).toBeVisible();
  });
});

test('"Show everyone" lists the remaining attendees', async ({ openGuestLink }) => {
  const otherNames = Array.from({ length: 15 }, (_, index) => `Guest number ${index + 1}`);
  const invitation = await createInvitation({ showAttendees: true }, { otherNames });
  await replyYesForOthers(invitation);
  const page = await openGuestLink(invitation.url);

  await page.getByRole('button', { name: 'Show everyone' }).click();

  await expect(page.getByRole('region', { name: 'Who’s coming' }).getByRole('listitem')).toHaveCount(15);
});

test('a print opens full screen, and the keyboard moves on and closes it', async ({ openGuestLink }) => {
  const page = await openGuestLink(await createThankYouUrl(6), { reducedMotion: 'reduce' });
  const dialog = page.getByRole('dialog', { name: 'Photos' });

  await page.getByRole('link', { name: 'Photo 5 of 6' }).click();
  await expect(dialog.getByRole('img', { name: 'Photo 5 of 6' })).toBeInViewport({ ratio: 0.9 });
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.keyboard.press('ArrowRight');
  await expect(dialog.getByRole('status')).toHaveText('6 of 6');
  await page.keyboard.press('Escape');

  await expect(page.getByRole('link', { name: 'Photo 5 of 6' })).toBeFocused();
});
