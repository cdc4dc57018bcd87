import { fillCredentials, readMagicLinkMail } from '../support/account';
import { createHost } from '../support/api';
import { type DeviceSize, saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';

const ALL_SIZES: DeviceSize[] = ['phone', 'small', 'tablet', 'flatFold', 'halfFold'];

test('welcome and sign-in', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice();
  await expect(page.getByRole('button', { name: 'Browse designs' })).toBeVisible();
  await saveScreenshots(page, 'welcome', ALL_SIZES);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await fillCredentials(page, { email: host.email, password: 'not the password' });
  await saveScreenshots(page, 'sign-in', ALL_SIZES);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'sign-in-wrong-password');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('4821');
  await saveScreenshot(page, 'sign-in-magic-link');
  await codeField.fill((await readMagicLinkMail(host.email)).code);
  await expect(page.getByRole('heading', { name: 'Set a new password' })).toBeVisible();
  await saveScreenshot(page, 'sign-in-new-password');
});

test('sign-up', async ({ openDevice }) => {
  const page = await openDevice({ path: '/sign-up' });
  await fillCredentials(page, { email: 'priya@example', password: 'short' });
  await page.getByRole('button', { name: 'Create account' }).click();
  await saveScreenshot(page, 'sign-up-errors');
});

test('unlock', async ({ openDevice }) => {
  const page = await openDevice({ path: '/unlock', host: await createHost() });
  const buyButton = page.getByRole('button', { name: 'Unlock All for $9.99' });
  await expect(buyButton).toBeVisible();
  await saveScreenshots(page, 'unlock', ALL_SIZES);

  for (const billing of ['cancelled', 'failed', 'unavailable', 'invalidReceipt'] as const) {
    await setDevSettings(page, { billing });
    await buyButton.click();
    await saveScreenshot(page, `unlock-${billing}`);
  }
  await setDevSettings(page, { billing: 'purchased' });
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await saveScreenshot(page, 'unlock-success');
});

test('unlock with a pending purchase', async ({ openDevice }) => {
  const page = await openDevice({ path: '/unlock', host: await createHost(), settings: { billing: 'pending' } });
  await page.getByRole('button', { name: 'Unlock All for $9.99' }).click();
  await saveScreenshot(page, 'unlock-pending');
});

test('settings', async ({ openDevice }) => {
  const page = await openDevice({ path: '/settings', host: await createHost() });
  await expect(page.getByRole('button', { name: 'Resend' })).toBeVisible();
  await saveScreenshots(page, 'settings', ['phone', 'small', 'tablet', 'flatFold']);

  await page.getByRole('button', { name: 'Change password' }).click();
  await saveScreenshot(page, 'settings-password');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await saveScreenshots(page, 'settings-delete', ['phone', 'small', 'tablet']);
  await setDevSettings(page, { network: 'offline' });
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await saveScreenshot(page, 'settings-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await saveScreenshot(page, 'settings-signed-out');
});

test('unknown link', async ({ openDevice }) => {
  const page = await openDevice({ path: '/no-such-screen' });
  await expect(page.getByRole('button', { name: 'Go to my events' })).toBeVisible();
  await saveScreenshot(page, 'not-found');
});
