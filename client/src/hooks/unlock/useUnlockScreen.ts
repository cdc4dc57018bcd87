import { useEffect, useRef, useState } from 'react';

import { getDeviceServices } from '@/device/services';
import { getAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/hooks/navigation';
import type { UnlockReason } from '@/lib/unlockMessages';

import { unlockRequestStore } from './requestUnlock';

/** Returns why the screen was opened, and settles the caller's request when the screen closes. */
export function useUnlockRequest(): { reason: UnlockReason; chooseGuests: () => void } {
  const [reason] = useState<UnlockReason>(
    () => unlockRequestStore.usePendingRequest.getState().request?.input ?? { kind: 'general' },
  );
  const isChoosing = useRef(false);

  useEffect(() => {
    const settleRequest = (): void => {
      if (getAccount()?.unlocked) unlockRequestStore.settleRequest('unlocked');
      else unlockRequestStore.settleRequest(isChoosing.current ? 'choose' : 'dismissed');
    };
    return settleRequest;
  }, []);

  function chooseGuests(): void {
    isChoosing.current = true;
    goBack();
  }

  return { reason, chooseGuests };
}

/** `price` is undefined while it loads and null when the store is unavailable. It is never cached. */
export function useStorePrice(): { price: string | null | undefined; reloadPrice: () => void } {
  const [price, setPrice] = useState<string | null>();

  useEffect(() => {
    if (price === undefined) void getDeviceServices().billing.getPrice().then(setPrice);
  }, [price]);

  return { price, reloadPrice: () => setPrice(undefined) };
}
