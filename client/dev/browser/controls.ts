import type { DevSettingsStore } from '../standIns/settings';
import type { DeviceActivity } from '../standIns/systemUi';

/** Exposed as `window.devControls` for the end-to-end tests and the browser console. */
export interface DevControls {
  settingsStore: DevSettingsStore;
  activity: DeviceActivity;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
