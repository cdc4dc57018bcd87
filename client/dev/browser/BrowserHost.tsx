import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

import { DevPanel } from '../panel/DevPanel';
import type { DevSettingsStore } from '../standIns/settings';
import { SystemDialog } from './SystemDialog';

// A browser reports no insets. SafeAreaProvider reads them from the padding of an element styled with env().
const SAFE_AREA_CSS = `
  body > [style*='safe-area-inset'] { padding: 47px 0 34px !important; }
  @media (width < 360px) { body > [style*='safe-area-inset'] { padding: 20px 0 0 !important; } }
  @media (width >= 600px) { body > [style*='safe-area-inset'] { padding: 24px 0 20px !important; } }
`;

// A multi-line input grows with its text on a phone.
const TEXT_INPUT_CSS = 'textarea { field-sizing: content; }';

// A phone keeps a covered screen laid out. Under display: none, FlashList measures its rows as 0 and renders them all.
const COVERED_SCREEN_CSS = `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`;

interface BrowserHostProps extends PropsWithChildren {
  settingsStore: DevSettingsStore;
}

export function BrowserHost({ settingsStore, children }: BrowserHostProps): ReactElement {
  const hasSafeAreaInsets = useStore(settingsStore, (settings) => settings.hasSafeAreaInsets);
  return (
    <>
      <style>{TEXT_INPUT_CSS}</style>
      <style>{COVERED_SCREEN_CSS}</style>
      {hasSafeAreaInsets && <style>{SAFE_AREA_CSS}</style>}
      {children}
      <DevPanel settingsStore={settingsStore} />
      <SystemDialog />
    </>
  );
}
