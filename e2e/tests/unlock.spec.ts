import { createHost, getData } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a purchase unlocks the account on its other device too', async ({ openDevice }) => {
  const host = await createHost();
  const otherDevice = await openDevice({ host, path: '/settings' });
  await expect(otherDevice.getByText('Free plan')).toBeVisible();
  const page = await openDevice({ host, path: '/unlock' });

  await page.getByRole('button', { name: 'Unlock All for $9.99' }).click();

  await expect(page.getByRole('heading', { name: 'Everything’s unlocked' })).toBeVisible();
  await expect(otherDevice.getByText('No limits, for good')).toBeVisible();
});

test('a receipt that the server refuses leaves the account free and offers Restore', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ host, path: '/unlock', settings: { billing: 'invalidReceipt' } });

  await page.getByRole('button', { name: 'Unlock All for $9.99' }).click();

  await expect(page.getByRole('alert')).toContainText('Not unlocked yet');
  await expect(page.getByRole('button', { name: 'Restore purchase' })).toBeVisible();
  expect((await getData(host.api.GET('/me'))).unlocked).toBe(false);
});
