import { signInToFakeApi } from '@test/fakeApi';
import { pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

test('a fresh install opens on Welcome', async () => {
  const view = await renderApp();

  expect(view.getPathname()).toBe('/welcome');
});

test('a signed-in host opens on Events', async () => {
  await signInToFakeApi();

  const view = await renderApp();

  expect(view.getPathname()).toBe('/events');
});

test('Browse designs opens the occasion picker with Events beneath it', async () => {
  const view = await renderApp();

  await pressControl('Browse designs');
  expect(view.getPathname()).toBe('/occasions');
  await pressControl('Close');

  expect(view.getPathname()).toBe('/events');
});
