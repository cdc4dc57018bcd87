import type { DevSettingsStore } from './settings';
import type { DeviceActivity, SystemUi } from './systemUi';

export interface StandInContext {
  settingsStore: DevSettingsStore;
  systemUi: SystemUi;
  activity: DeviceActivity;
}
