import { addNetworkStateListener } from 'expo-network';

import { createNativeNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { isConnected: true, type: 'WIFI' };
const CELLULAR = { isConnected: true, type: 'CELLULAR' };
const DISCONNECTED = { isConnected: false, type: 'NONE' };

function countReconnects(networkStates) {
  const listener = jest.fn();
  createNativeNetwork('https://api.example.com').subscribeToReconnect(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  networkStates.forEach((networkState) => emitNetworkState(networkState));
  return listener.mock.calls.length;
}

it('ignores repeated events of one connection', () => {
  expect(countReconnects([WIFI, WIFI, WIFI])).toBe(1);
});

it('reports a connection that returns', () => {
  expect(countReconnects([WIFI, DISCONNECTED, WIFI])).toBe(2);
});

it('reports a change from Wi-Fi to cellular', () => {
  expect(countReconnects([WIFI, CELLULAR])).toBe(2);
});
