import { pressControl, typeText } from '@test/interactions';
import { router } from 'expo-router';

import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useSessionStore } from '@/store/session';
import { setDevSettings } from '@test/device';
import { connectFakeApi, FakeError, TEST_PASSWORD } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

const MAGIC_CODE = '048213';

async function openSignIn() {
  const { api, account } = connectFakeApi();
  api.routes['/auth/magic'] = { post: () => undefined };
  api.routes['/auth/magic/verify'] = {
    post({ body }) {
      if (body.code !== MAGIC_CODE) throw new FakeError(401, { code: 'invalid_code', message: 'Wrong code.' });
      return { token: account.token, user: account.user };
    },
  };
  const view = await renderApp('/events');
  const onResult = jest.fn();
  await act(async () => void requestSignIn().then(onResult));
  return { api, view, onResult };
}

async function submitCredentials(email: string, password: string) {
  typeText('Email', email);
  typeText('Password', password);
  await pressControl('Sign in');
}

async function requestMagicLink() {
  typeText('Email', 'priya@example.com');
  await pressControl('Email me a link');
}

async function openDeepLink(email: string) {
  act(() => router.navigate({ pathname: '/magic-link', params: { email, code: MAGIC_CODE } }));
  await advanceTime(0);
}

test('signing in returns to the caller and resolves its request to true', async () => {
  const { view, onResult } = await openSignIn();

  await submitCredentials(' Priya@Example.com ', TEST_PASSWORD);

  expect(view.getPathname()).toBe('/events');
  expect(onResult).toHaveBeenCalledWith(true);
});

test('closing resolves the request to false', async () => {
  const { onResult } = await openSignIn();

  await pressControl('Close');

  expect(onResult).toHaveBeenCalledWith(false);
});

test('switching to sign-up keeps the email and the request', async () => {
  const { onResult } = await openSignIn();
  typeText('Email', 'sam@example.com');

  await pressControl('Create an account');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  expect(onResult).not.toHaveBeenCalled();
});

test('an invalid email is reported without a request', async () => {
  const { api } = await openSignIn();

  await submitCredentials('priya@example', TEST_PASSWORD);

  expect(screen.getByRole('alert')).toHaveTextContent('This email needs an ending, like .com');
  expect(api.requestLog).toEqual([]);
});

test('a wrong password shows the server’s message', async () => {
  await openSignIn();

  await submitCredentials('priya@example.com', 'not the password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
});

test('signing in offline names the cause and keeps the password', async () => {
  await openSignIn();
  setDevSettings({ network: 'offline' });

  await submitCredentials('priya@example.com', TEST_PASSWORD);

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});

test('a complete magic code signs in without another tap', async () => {
  const { view, onResult } = await openSignIn();
  await requestMagicLink();

  typeText('6-digit code', '048 213');
  await advanceTime(0);

  expect(view.getPathname()).toBe('/events');
  expect(onResult).toHaveBeenCalledWith(true);
});

test('a wrong magic code is shown beside the field', async () => {
  await openSignIn();
  await requestMagicLink();

  typeText('6-digit code', '111111');
  await advanceTime(0);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong code.');
});

test('a deep link that this device requested signs in at once', async () => {
  const { onResult } = await openSignIn();
  await requestMagicLink();

  await openDeepLink('priya@example.com');

  expect(onResult).toHaveBeenCalledWith(true);
});

test('a deep link that this device did not request waits for a tap', async () => {
  await openSignIn();

  await openDeepLink('stranger@example.com');

  expect(screen.getByText('Sign in as stranger@example.com.')).toBeOnTheScreen();
  expect(useSessionStore.getState().token).toBeNull();
});
