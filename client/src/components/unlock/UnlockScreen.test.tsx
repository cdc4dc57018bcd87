import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import type { UnlockReason } from '@/lib/unlockMessages';
import { device, setDevSettings } from '@test/device';
import { connectFakeApi, FakeError, signInToFakeApi, TEST_PASSWORD } from '@test/fakeApi';
import { pressControl, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

const BUY_LABEL = 'Unlock All for $9.99';

async function openUnlock(reason: UnlockReason = { kind: 'events' }) {
  await renderApp('/events');
  const onResult = jest.fn();
  await act(async () => void requestUnlock(reason).then(onResult));
  return onResult;
}

async function reconnect() {
  setDevSettings({ network: 'offline' });
  setDevSettings({ network: 'online' });
  await advanceTime(0);
}

test('names the guest limit that led to it', async () => {
  await signInToFakeApi();

  await openUnlock({ kind: 'guests', guestCount: 14 });

  expect(screen.getByText(/That makes 14 guests, and a free event holds 3/)).toBeOnTheScreen();
});

test('a purchase resolves the request to unlocked', async () => {
  await signInToFakeApi();
  const onResult = await openUnlock();

  await pressControl(BUY_LABEL);
  await pressControl('Continue');

  expect(onResult).toHaveBeenCalledWith('unlocked');
});

test.each([
  ['Choose 3 to keep', 'choose'],
  ['Close', 'dismissed'],
])('%s resolves the request to %s', async (buttonName, expectedResult) => {
  await signInToFakeApi();
  const onResult = await openUnlock({ kind: 'guests', guestCount: 5, canChoose: true });

  await pressControl(buttonName);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['failed', 'The purchase didn’t go through'],
  ['unavailable', 'The store isn’t available'],
] as const)('a %s purchase is explained and leaves the account free', async (billing, expectedTitle) => {
  const { account } = await signInToFakeApi();
  await openUnlock();
  setDevSettings({ billing });

  await pressControl(BUY_LABEL);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(account.user.unlocked).toBe(false);
});

test('the price loads on a retry after the store was unavailable', async () => {
  await signInToFakeApi();
  setDevSettings({ billing: 'unavailable' });
  await openUnlock();
  setDevSettings({ billing: 'purchased' });

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('a signed-out host signs in and the purchase continues', async () => {
  const { account } = connectFakeApi();
  await openUnlock();

  await pressControl(BUY_LABEL);
  typeText('Email', account.user.email);
  typeText('Password', TEST_PASSWORD);
  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: 'Everything’s unlocked' })).toBeOnTheScreen();
});

test('the store transaction is finished only after the server accepts the receipt', async () => {
  const { api } = await signInToFakeApi();
  const acceptingRoute = api.routes['/purchase/verify'];
  api.routes['/purchase/verify'] = {
    post() {
      throw new FakeError(422, { code: 'invalid_receipt', message: 'Invalid receipt.' });
    },
  };
  const finishPurchase = jest.spyOn(device.services.billing, 'finishPurchase');
  await openUnlock();
  await pressControl(BUY_LABEL);
  expect(finishPurchase).not.toHaveBeenCalled();

  api.routes['/purchase/verify'] = acceptingRoute;
  await pressControl('Restore purchase');

  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

test('a pending purchase unlocks once the store has completed it', async () => {
  const { account } = await signInToFakeApi();
  setDevSettings({ billing: 'pending' });
  await openUnlock();
  await pressControl(BUY_LABEL);
  await pressControl('Close');

  setDevSettings({ ownsUnlock: true });
  await reconnect();

  expect(account.user.unlocked).toBe(true);
});

test('a purchase that could not reach the server is verified on reconnect', async () => {
  const { account } = await signInToFakeApi();
  await openUnlock();
  setDevSettings({ network: 'offline' });
  await pressControl(BUY_LABEL);

  await reconnect();

  expect(account.user.unlocked).toBe(true);
});

test('a purchase that this account never started is not claimed without Restore', async () => {
  const { account } = await signInToFakeApi();
  setDevSettings({ ownsUnlock: true });
  await openUnlock();

  await reconnect();

  expect(account.user.unlocked).toBe(false);
});
