import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { getErrorMessage } from '@/api/errors';
import { getDeviceServices } from '@/device/services';
import { formatCount } from '@/lib/text';
import { confirm } from '@/store/confirm';
import { showToast } from '@/store/toast';
import { countUnsyncedDocuments } from '@/sync/account';
import { deleteAccount, resendVerificationMail, signOut } from '@/sync/auth';
import { refreshAll } from '@/sync/syncLoop';

import { requestSignIn } from './requestSignIn';
import { getAccount } from './useAccount';

export interface AccountAction {
  run: () => void;
  isRunning: boolean;
}

/** Tracks one of the actions below, and shows its failure as a toast. */
export function useAccountAction(action: () => Promise<void>): AccountAction {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
  return { run: mutate, isRunning: isPending };
}

export async function confirmAndSignOut(): Promise<void> {
  if (countUnsyncedDocuments() > 0) await refreshAll();
  const unsyncedCount = countUnsyncedDocuments();
  const isConfirmed = await confirm(
    unsyncedCount > 0
      ? {
          title: 'Some changes aren’t synced',
          message: `Changes to ${formatCount(unsyncedCount, 'event or list', 'events or lists')} are only on this device. Signing out deletes them.`,
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
          isDestructive: true,
          icon: LogOut,
        }
      : {
          title: 'Sign out?',
          message: 'Your events and lists leave this device and stay in your account.',
          confirmLabel: 'Sign out',
          icon: LogOut,
        },
  );
  if (!isConfirmed) return;
  await signOut();
  showToast('Signed out');
}

export async function confirmAndDeleteAccount(): Promise<void> {
  if (!(await requestSignIn('sync'))) return;
  const account = getAccount();
  const purchaseNote = account?.unlocked ? ' You can restore Unlock All on a new account.' : '';
  const isConfirmed = await confirm({
    title: 'Delete your account?',
    message: `This deletes ${account?.email ?? 'your account'} with all its events, guests, replies, lists and photos. Your guests’ links stop working. It can’t be undone.${purchaseNote}`,
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep my account',
    isDestructive: true,
    icon: Trash,
  });
  if (!isConfirmed) return;
  await deleteAccount();
  showToast('Your account was deleted');
}

export async function resendVerification(): Promise<void> {
  await resendVerificationMail();
  showToast('We sent you a new link');
}

export async function openPrivacyPage(): Promise<void> {
  const { linking, network } = getDeviceServices();
  await linking.openUrl(`${network.apiUrl.replace(/\/$/, '')}/privacy`);
}
