import { type NativeModule, requireOptionalNativeModule } from 'expo';
import { createStore } from 'zustand';

import type { Fold, Posture } from '../posture';

type FoldPostureModule = InstanceType<typeof NativeModule<{ onFoldChange(event: { fold: Fold | null }): void }>>;

export function createNativePosture(): Posture {
  const store = createStore<{ fold: Fold | null }>(() => ({ fold: null }));
  // `modules/fold-posture` exists only on Android.
  requireOptionalNativeModule<FoldPostureModule>('FoldPosture')?.addListener('onFoldChange', ({ fold }) => {
    store.setState({ fold });
  });
  return { getFold: () => store.getState().fold, subscribe: store.subscribe };
}
