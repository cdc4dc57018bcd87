import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Fold, Posture } from '@/device/posture';

import type { DevSettings, DevSettingsStore } from './settings';

/** A seamless fold through the middle of the window. */
function createFold(posture: DevSettings['posture']): Fold | null {
  if (posture === 'none') return null;
  const { width, height } = Dimensions.get('window');
  if (posture === 'tabletop') {
    return { state: 'halfOpened', orientation: 'horizontal', bounds: { x: 0, y: height / 2, width, height: 0 } };
  }
  return {
    state: posture === 'flat' ? 'flat' : 'halfOpened',
    orientation: 'vertical',
    bounds: { x: width / 2, y: 0, width: 0, height },
  };
}

export function createStandInPosture(settingsStore: DevSettingsStore): Posture {
  const foldStore = createStore(() => ({ fold: createFold(settingsStore.getState().posture) }));
  const updateFold = (): void => foldStore.setState({ fold: createFold(settingsStore.getState().posture) });

  Dimensions.addEventListener('change', updateFold);
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.posture !== previousSettings.posture) updateFold();
  });
  return { getFold: () => foldStore.getState().fold, subscribe: foldStore.subscribe };
}
