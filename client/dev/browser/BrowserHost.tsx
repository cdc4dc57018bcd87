import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DevPanel } from '../panel/DevPanel';
import type { DevSettingsStore } from '../standIns/settings';
import { SystemDialog } from './SystemDialog';

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE_INSETS: EdgeInsets = { ...NO_INSETS, top: 20 };
const PHONE_INSETS: EdgeInsets = { ...NO_INSETS, top: 47, bottom: 34 };
const TABLET_INSETS: EdgeInsets = { ...NO_INSETS, top: 24, bottom: 20 };

function getSimulatedInsets(windowWidth: number): EdgeInsets {
  if (windowWidth < 360) return SMALL_PHONE_INSETS;
  return windowWidth < 600 ? PHONE_INSETS : TABLET_INSETS;
}

interface BrowserHostProps extends PropsWithChildren {
  settingsStore: DevSettingsStore;
}

export function BrowserHost({ settingsStore, children }: BrowserHostProps): ReactElement {
  const { width } = useWindowDimensions();
  const hasSafeAreaInsets = useStore(settingsStore, (settings) => settings.hasSafeAreaInsets);

  return (
    <SafeAreaInsetsContext value={hasSafeAreaInsets ? getSimulatedInsets(width) : NO_INSETS}>
      {children}
      <DevPanel settingsStore={settingsStore} />
      <SystemDialog />
    </SafeAreaInsetsContext>
  );
}
