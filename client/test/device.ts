import { act } from '@testing-library/react-native';

import { setDeviceServices } from '@/device/services';

import { createStandInServices } from '../dev/standIns/createStandInServices';
import type { Transport } from '../dev/standIns/network';
import { createDevSettingsStore, type DevSettings } from '../dev/standIns/settings';
import { createDeviceActivity, type SystemUi } from '../dev/standIns/systemUi';

const UNREACHABLE_TRANSPORT: Transport = {
  apiUrl: 'https://api.example.com',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  createWebSocket: () => {
    throw new Error('createWebSocket needs the API fake: call renderApp or connectFakeApi first.');
  },
};

/** By default the user sends, allows and shares everything, and cancels the pickers. */
function createSystemUi(): jest.Mocked<SystemUi> {
  return {
    presentComposer: jest.fn().mockResolvedValue(true),
    presentPermissionRequest: jest.fn().mockResolvedValue(true),
    presentShareSheet: jest.fn().mockResolvedValue(true),
    presentDateTimePicker: jest.fn().mockResolvedValue(null),
    presentPhotoPicker: jest.fn().mockResolvedValue([]),
    presentUrl: jest.fn().mockResolvedValue(undefined),
  };
}

function createTestDevice() {
  const context = {
    settingsStore: createDevSettingsStore({ timeZone: 'America/New_York' }),
    systemUi: createSystemUi(),
    activity: createDeviceActivity(),
  };
  const transport = { ...UNREACHABLE_TRANSPORT };
  const services = createStandInServices(context, transport);
  setDeviceServices(services);
  return { ...context, transport, services };
}

/** The stand-in device of the running test. */
export const device = createTestDevice();

export function resetDevice() {
  Object.assign(device, createTestDevice());
}

export function setDevSettings(settings: Partial<DevSettings>) {
  act(() => device.settingsStore.setState(settings));
}
