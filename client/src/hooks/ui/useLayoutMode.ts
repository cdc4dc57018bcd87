import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Fold } from '@/device/posture';
import { getDeviceServices } from '@/device/services';
import { getLayoutMode, type LayoutMode, type Size } from '@/lib/layout';

export interface WindowLayout extends Size {
  mode: LayoutMode;
  fold: Fold | null;
}

export function useLayoutMode(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { posture } = getDeviceServices();
  const fold = useSyncExternalStore(posture.subscribe, posture.getFold);
  return { mode: getLayoutMode(width, fold), fold, width, height };
}
