import Constants from 'expo-constants';
import type { PropsWithChildren, ReactElement } from 'react';

import { DateTimePickerHost } from '@/components/app/DateTimePickerHost';
import { createNativeServices } from '@/device/native/createNativeServices';
import { registerApp } from '@/registerApp';

import { getDevApiUrl } from './apiUrl';
import { DevPanel } from './panel/DevPanel';
import { createStandInBilling } from './standIns/billing';
import { createDevSettingsStore } from './standIns/settings';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const settingsStore = createDevSettingsStore();

function PhoneHost({ children }: PropsWithChildren): ReactElement {
  return (
    <DateTimePickerHost>
      {children}
      <DevPanel settingsStore={settingsStore} settingNames={['billing', 'ownsUnlock']} />
    </DateTimePickerHost>
  );
}

registerApp(
  { ...createNativeServices(getDevApiUrl(metroHostname)), billing: createStandInBilling(settingsStore) },
  PhoneHost,
);
