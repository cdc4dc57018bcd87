import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@test/interactions';

import { createList, listStore } from '@/store/lists';
import { expireSession, useSessionStore } from '@/store/session';
import { device, setDevSettings } from '@test/device';
import { connectFakeApi, FakeError, signInToFakeApi } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';

async function openSettings() {
  const fakeApi = await signInToFakeApi();
  await renderApp('/settings');
  return fakeApi;
}

function createListOffline() {
  setDevSettings({ network: 'offline' });
  act(() => void createList({ name: 'Book club', entries: [] }));
}

test('signed out, it offers sign-in and no account actions', async () => {
  connectFakeApi();

  await renderApp('/settings');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

test('an expired session keeps the account and asks for sign-in', async () => {
  await openSettings();

  await act(expireSession);

  expect(screen.getByText('priya@example.com')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('sign-out warns about unsynced edits, and declining keeps them', async () => {
  await openSettings();
  createListOffline();

  await pressControl('Sign out');
  expect(screen.getByText(/Changes to 1 event or list are only on this device/)).toBeOnTheScreen();
  await pressControl('Stay signed in');

  expect(listStore.listRecords()).toHaveLength(1);
});

test('sign-out works offline', async () => {
  await openSettings();
  createListOffline();

  await pressControl('Sign out');
  await pressControl('Sign out anyway');

  expect(useSessionStore.getState()).toEqual({ token: null, account: null });
});

test('a deletion that fails keeps the host signed in', async () => {
  await openSettings();
  setDevSettings({ network: 'offline' });

  await pressControl('Delete account');
  await pressControl('Delete everything');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(useSessionStore.getState().token).not.toBeNull();
});

test('Restore purchase unlocks the account when the store account owns the product', async () => {
  await openSettings();
  setDevSettings({ ownsUnlock: true });

  await pressControl('Restore purchase');

  expect(await screen.findByText('No limits, for good')).toBeOnTheScreen();
});

test('Restore purchase says when there is nothing to restore', async () => {
  await openSettings();

  await pressControl('Restore purchase');

  expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
});

test('Privacy opens the server’s page', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('link', { name: 'Privacy' }));
  await advanceTime(0);

  expect(device.activity.openedUrls).toEqual(['https://api.example.com/privacy']);
});

test('a wrong current password is shown and the new one is kept', async () => {
  const { api } = await openSettings();
  api.routes['/me/password'] = {
    put() {
      throw new FakeError(403, { code: 'wrong_password', message: 'That isn’t your password.' });
    },
  };
  await pressControl('Change password');

  typeText('Current password', 'not the password');
  typeText('New password', 'paper lanterns');
  await pressControl('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your password.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('paper lanterns');
});
