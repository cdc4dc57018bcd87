import { fillCredentials, readMagicLinkMail } from '../support/account';
import { createApiClient, createEmailAddress, createHost, createSentEvent, getData } from '../support/api';
import { expect, test } from '../support/fixtures';

async function getLoginStatus(email: string, password: string) {
  const { response } = await createApiClient().POST('/auth/login', { body: { email, password } });
  return response.status;
}

test('sign-up from Welcome creates the account and opens Events', async ({ openDevice }) => {
  const email = createEmailAddress();
  const page = await openDevice();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillCredentials(page, { email: ` ${email.toUpperCase()} `, password: 'paper lanterns' });
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  expect(await getLoginStatus(email, 'paper lanterns')).toBe(200);
});

test('a wrong password is shown and the typed email is kept', async ({ openDevice }) => {
  const { email } = await createHost();
  const page = await openDevice({ path: '/sign-in' });

  await fillCredentials(page, { email, password: 'not the password' });
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('alert')).toContainText('email and password');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('the mailed code signs in and lets the host replace a forgotten password', async ({ openDevice }) => {
  const { email } = await createHost();
  const page = await openDevice({ path: '/sign-in' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await page.getByRole('textbox', { name: '6-digit code' }).fill((await readMagicLinkMail(email)).code);
  await page.getByLabel('New password').fill('paper lanterns');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  expect(await getLoginStatus(email, 'paper lanterns')).toBe(200);
});

test('the mailed link signs in an address that has a plus sign', async ({ openDevice, openGuestLink }) => {
  const email = createEmailAddress().replace('@', '+party@');
  await getData(createApiClient().POST('/auth/magic', { body: { email } }));
  const landingPage = await openGuestLink((await readMagicLinkMail(email)).url);
  const deepLink = await landingPage.locator('a[href^="festoon://"]').getAttribute('href');

  const page = await openDevice({ path: deepLink?.replace('festoon://', '/') });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByText(email)).toBeVisible();
});

test('changing the password replaces the old one', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ host, path: '/settings' });

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(host.password);
  await page.getByLabel('New password').fill('paper lanterns');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('Password saved')).toBeVisible();
  expect(await getLoginStatus(host.email, host.password)).toBe(401);
});

test('sign-out revokes the session and clears the events from the device', async ({ openDevice }) => {
  const host = await createHost();
  await createSentEvent(host, [{ name: 'Ann' }], { title: 'Rooftop supper' });
  const page = await openDevice({ host });
  await expect(page.getByRole('button', { name: /^Rooftop supper/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Signed out')).toBeVisible();
  expect((await host.api.GET('/me')).response.status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Rooftop supper');
});

test('deleting the account revokes its guest links', async ({ openDevice }) => {
  const host = await createHost();
  const { guests } = await createSentEvent(host, [{ name: 'Ann' }]);
  const page = await openDevice({ host, path: '/settings' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await fetch(guests[0].url)).status).toBe(410);
});
