import type { Page } from '@playwright/test';

import { getApiUrl } from './addresses';

export async function fillCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Reads the newest sign-in mail to `email` from the dev inbox. */
export async function readMagicLinkMail(email: string): Promise<{ code: string; url: string }> {
  const response = await fetch(`${getApiUrl()}/dev/inbox.json?to=${encodeURIComponent(email)}`);
  const mails: { text: string }[] = await response.json();
  const text = mails.find((mail) => mail.text.includes('/magic-link'))?.text ?? '';
  const code = /code in the app: (\d{6})/.exec(text)?.[1];
  const url = /\S+\/magic-link\S+/.exec(text)?.[0];
  if (!code || !url) throw new Error(`The inbox has no sign-in mail for email=${email}.`);
  return { code, url };
}
