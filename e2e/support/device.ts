import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import path from 'node:path';

import type {} from '../../client/dev/browser/controls';
import type { DevSettings } from '../../client/dev/standIns/settings';
import { API_URL_STORAGE_KEY, SETTINGS_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../client/dev/standIns/storageKeys';
import type { ComposedMessage, DeviceActivity } from '../../client/dev/standIns/systemUi';
import { getApiUrl, getAppUrl } from './addresses';
import type { Host } from './api';
import { OUTPUT_DIRECTORY } from './paths';

export const DEVICE_SIZES = {
  small: { width: 320, height: 568, posture: 'none' },
  phone: { width: 390, height: 844, posture: 'none' },
  tablet: { width: 1180, height: 820, posture: 'none' },
  flatFold: { width: 840, height: 700, posture: 'flat' },
  halfFold: { width: 700, height: 840, posture: 'tabletop' },
} as const;

export type DeviceSize = keyof typeof DEVICE_SIZES;

export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

export interface DeviceOptions {
  /** The route to open. */
  path?: string;
  /** Starts signed in as this host. */
  host?: Pick<Host, 'id' | 'email' | 'token'>;
  size?: DeviceSize;
  timeZone?: string;
  settings?: Partial<DevSettings>;
  contextOptions?: BrowserContextOptions;
}

const ACCOUNT_STORAGE_KEY = 'v1/account';
/** Longer than the app's enter and sheet animations. */
const ANIMATION_SETTLE_MS = 700;

export function createContextOptions(options: DeviceOptions): BrowserContextOptions {
  const { host, size = 'phone', timeZone = 'America/New_York', settings, contextOptions } = options;
  const { width, height, posture } = DEVICE_SIZES[size];
  const storedValues = {
    [API_URL_STORAGE_KEY]: getApiUrl(),
    [SETTINGS_STORAGE_KEY]: JSON.stringify({ isPanelEnabled: false, posture, ...settings }),
    ...(host && {
      [TOKEN_STORAGE_KEY]: host.token,
      [ACCOUNT_STORAGE_KEY]: JSON.stringify({ id: host.id, email: host.email }),
    }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return {
    baseURL: getAppUrl(),
    viewport: { width, height },
    timezoneId: timeZone,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(getAppUrl()).origin, localStorage }] },
    ...contextOptions,
  };
}

export async function setDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  await page.evaluate((changes) => window.devControls.settingsStore.setState(changes), settings);
}

/** Resizes, folds or unfolds the device without reloading the app. */
export async function setDeviceSize(page: Page, size: DeviceSize): Promise<void> {
  const { width, height, posture } = DEVICE_SIZES[size];
  await page.setViewportSize({ width, height });
  await setDevSettings(page, { posture });
}

/** What the app has handed to the composer, share sheet, calendar and haptics since the page loaded. */
export function getDeviceActivity(page: Page): Promise<DeviceActivity> {
  return page.evaluate(() => window.devControls.activity);
}

export function getClipboardText(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

function getSystemDialog(page: Page): Locator {
  return page.locator('dialog[open]');
}

/** Waits for a stand-in system dialog (permission request, share sheet) and presses one of its buttons. */
export async function answerSystemDialog(
  page: Page,
  buttonName: 'Send' | 'Allow' | 'Don’t allow' | 'Share' | 'Done' | 'Cancel' | 'Back to Festoon',
): Promise<void> {
  await getSystemDialog(page).getByRole('button', { name: buttonName, exact: true }).click();
}

/** Waits for the composer, sends or cancels, and returns the message that it was given. */
export async function answerComposer(page: Page, buttonName: 'Send' | 'Cancel' = 'Send'): Promise<ComposedMessage> {
  await answerSystemDialog(page, buttonName);
  const { composedMessages } = await getDeviceActivity(page);
  return composedMessages[composedMessages.length - 1];
}

/** Waits for the picker and chooses `value`: `2027-03-20` or `19:00`. */
export async function answerDateTimePicker(page: Page, value: string): Promise<void> {
  await getSystemDialog(page).locator('input').fill(value);
  await answerSystemDialog(page, 'Done');
}

/** Writes `output/screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.png`) });
}

/** Writes `<name>-<size>.png` for each size, and leaves the device at the first. */
export async function saveScreenshots(page: Page, name: string, sizes: DeviceSize[]): Promise<void> {
  for (const size of sizes) {
    await setDeviceSize(page, size);
    await saveScreenshot(page, `${name}-${size}`);
  }
  await setDeviceSize(page, sizes[0]);
}

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}
