import type { Page } from '@playwright/test';

import { type Occasion, occasions } from '../../scenes/src/catalog';
import { pressButton } from '../support/device';
import { getField } from '../support/editor';
import { expect, test } from '../support/fixtures';

const SWIPE_DISTANCE = 160;
const TIMEOUT_PER_OCCASION_MS = 30_000;

async function swipeDeck(page: Page): Promise<void> {
  await page.mouse.move(280, 400);
  await page.mouse.down();
  await page.mouse.move(280 - SWIPE_DISTANCE, 400, { steps: 4 });
  await page.mouse.up();
}

async function expectPlayingDesign(page: Page, { designs }: Occasion, index: number): Promise<void> {
  const { id, name } = designs[index];
  await expect(page.getByRole('status', { name: `${name}, design ${index + 1} of ${designs.length}` })).toBeVisible();
  await expect(page.getByTestId(/^scene-/)).toHaveAttribute('data-testid', new RegExp(`^scene-${id}-(intro|loop)$`));
}

function toCssColor(hexColor: string): string {
  return `rgb(${[1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16)).join(', ')})`;
}

function readSceneFrame(page: Page): Promise<string> {
  return page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
}

test('signed out, every design of every occasion plays in its colours', async ({ openDevice }) => {
  test.setTimeout(occasions.length * TIMEOUT_PER_OCCASION_MS);
  const page = await openDevice();
  await pressButton(page, 'Browse designs');

  for (const occasion of occasions) {
    await test.step(occasion.name, async () => {
      await pressButton(page, occasion.name);
      const washPattern = new RegExp(occasion.wash.map(toCssColor).join('.*').replace(/[()]/g, '.'));
      await expect(page.getByTestId('occasion-wash').last()).toHaveCSS('background-image', washPattern);
      for (const index of occasion.designs.keys()) {
        await expectPlayingDesign(page, occasion, index);
        await swipeDeck(page);
      }
      await expectPlayingDesign(page, occasion, 0);
      await pressButton(page, 'Back');
    });
  }
});

test('a scene keeps moving after its intro', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/barbecue' });
  await expect(page.getByTestId(/^scene-.*-loop$/)).toBeVisible();
  const firstFrame = await readSceneFrame(page);
  await expect.poll(async () => (await readSceneFrame(page)) !== firstFrame).toBe(true);
});

test('the arrows choose the design that the draft gets', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/birthday' });
  await pressButton(page, 'Previous design');
  await pressButton(page, 'Use this design');
  const lastDesign = occasions.find(({ id }) => id === 'birthday')?.designs.at(-1);
  await expect(page.getByTestId(new RegExp(`^scene-${lastDesign?.id}-`))).toBeVisible();
  await expect(getField(page, 'Title')).toBeVisible();
});

test('an untouched draft leaves nothing behind', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Browse designs');
  await pressButton(page, 'Birthday');
  await pressButton(page, 'Use this design');
  await expect(getField(page, 'Title')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('No events yet')).toBeVisible();
});
