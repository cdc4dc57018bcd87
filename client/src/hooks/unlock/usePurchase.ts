import { useMutation } from '@tanstack/react-query';

import { getDeviceServices } from '@/device/services';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { getAccount } from '@/hooks/account/useAccount';
import { type PurchaseOutcome, purchaseUnlock, restoreUnlock } from '@/sync/purchase';

type PurchaseAction = 'purchase' | 'restore';

export interface PurchaseProblem {
  tone: 'no' | 'waiting' | 'neutral';
  title: string;
  message: string;
}

interface Purchase {
  activeAction: PurchaseAction | null;
  outcome: PurchaseOutcome | null;
  /** Asks for sign-in first. Resolves to null when the host does not sign in. */
  runAction: (action: PurchaseAction) => Promise<PurchaseOutcome | null>;
}

export function usePurchase(): Purchase {
  const { mutateAsync, isPending, variables, data } = useMutation({ mutationFn: runPurchaseAction });
  return { activeAction: isPending ? variables : null, outcome: data ?? null, runAction: mutateAsync };
}

async function runPurchaseAction(action: PurchaseAction): Promise<PurchaseOutcome | null> {
  if (!(await requestSignIn('purchase'))) return null;
  // The account that has just signed in may have been unlocked on another device.
  if (getAccount()?.unlocked) return { status: 'unlocked' };
  const outcome = await (action === 'purchase' ? purchaseUnlock() : restoreUnlock());
  if (outcome.status === 'unlocked') getDeviceServices().haptics.playFeedback('success');
  return outcome;
}

export function describePurchaseProblem(outcome: PurchaseOutcome): PurchaseProblem | null {
  switch (outcome.status) {
    case 'unlocked':
      return null;
    case 'cancelled':
      return { tone: 'neutral', title: 'Purchase cancelled', message: 'You weren’t charged.' };
    case 'pending':
      return {
        tone: 'waiting',
        title: 'Waiting for approval',
        message: 'Festoon unlocks once the store confirms your payment. You can close this screen.',
      };
    case 'failed':
      return {
        tone: 'no',
        title: 'The purchase didn’t go through',
        message: 'Check your payment method in the store, then try again.',
      };
    case 'unavailable':
      return {
        tone: 'no',
        title: 'The store isn’t available',
        message: 'Check your connection and that you’re signed in to the store.',
      };
    case 'nothingToRestore':
      return {
        tone: 'neutral',
        title: 'No purchase to restore',
        message: 'This store account hasn’t bought Unlock All.',
      };
    case 'unverified':
      return {
        tone: 'no',
        title: 'Not unlocked yet',
        message: outcome.message,
      };
  }
}
