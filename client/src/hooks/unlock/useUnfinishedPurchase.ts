import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getDeviceServices } from '@/device/services';
import { useSessionStore } from '@/store/session';
import { showToast } from '@/store/toast';
import { resumeUnfinishedPurchase } from '@/sync/purchase';

async function resumePurchase(): Promise<void> {
  if (await resumeUnfinishedPurchase()) showToast('Your purchase went through. Everything’s unlocked.');
}

/** Completes a pending or unverified purchase at launch, on foreground and on reconnect. */
export function useUnfinishedPurchase(): void {
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    if (token === null) return;
    void resumePurchase();
    const unsubscribeFromReconnect = getDeviceServices().network.subscribeToReconnect(resumePurchase);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumePurchase();
    });
    return () => {
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [token]);
}
