// Fast Refresh needs this import to be evaluated first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';

import { type DeviceServices, setDeviceServices } from '@/device/services';

const routeContext = require.context('./app');

/** Starts the app. `DeviceHost` wraps the routes and draws the views that `services` present. */
export function registerApp(services: DeviceServices, DeviceHost: ComponentType<PropsWithChildren>): void {
  setDeviceServices(services);
  registerRootComponent(() => <ExpoRoot context={routeContext} wrapper={DeviceHost} />);
}
