import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';

import { getAppUrl } from './addresses';
import { createContextOptions, DEVICE_SIZES, type DeviceOptions } from './device';

interface Fixtures {
  /** Opens a page with storage of its own, and fails the test if that page throws. */
  createPage(options: BrowserContextOptions): Promise<Page>;
  /** Opens the app. Each call is a separate device. */
  openDevice(options?: DeviceOptions): Promise<Page>;
  /** Opens a guest's link in a separate phone-sized browser. */
  openGuestLink(url: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  createPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack ?? String(webError.error())));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openDevice: async ({ createPage }, provide) => {
    await provide(async (options = {}) => {
      const page = await createPage(createContextOptions(options));
      // When E2E_APP_URL is a running Metro, an edit to the source must not reload the page under test.
      const appHost = new URL(getAppUrl()).host;
      await page.routeWebSocket(
        (url) => url.host === appHost,
        () => {},
      );
      await page.goto(options.path ?? '/');
      return page;
    });
  },

  openGuestLink: async ({ createPage }, provide) => {
    await provide(async (url, options) => {
      const { width, height } = DEVICE_SIZES.phone;
      const page = await createPage({ viewport: { width, height }, timezoneId: 'America/New_York', ...options });
      await page.goto(url);
      return page;
    });
  },
});

export { expect };
