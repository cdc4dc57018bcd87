import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { resetAuthFlow, useAuthFlowStore } from '@/store/authFlow';
import { useSessionStore } from '@/store/session';
import { sendMagicLink } from '@/sync/auth';

import { signInRequestStore } from './requestSignIn';

/** For the layout of the sign-in screens: settles the caller's request when the last of them has closed. */
export function useSignInRequestSettlement(): void {
  useEffect(
    () => () => {
      resetAuthFlow();
      signInRequestStore.settleRequest(useSessionStore.getState().token !== null);
    },
    [],
  );
}

/** Returns the function that closes every sign-in screen at once. */
export function useCloseAuthFlow(): () => void {
  const rootNavigation = useNavigation().getParent();
  return () => {
    Keyboard.dismiss();
    if (rootNavigation?.canGoBack()) rootNavigation.goBack();
    else router.replace('/');
  };
}

export function getInitialEmail(): string {
  return useAuthFlowStore.getState().email || (useSessionStore.getState().account?.email ?? '');
}

interface MagicLinkRequest {
  email: string;
  isResettingPassword: boolean;
}

interface MagicLinkSender {
  requestMagicLink: (request: MagicLinkRequest) => void;
  isSending: boolean;
  error: string | undefined;
}

/** Mails a sign-in link, then opens the screen that takes its code. */
export function useMagicLinkSender(navigationMethod: 'navigate' | 'replace' = 'navigate'): MagicLinkSender {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (request: MagicLinkRequest) => {
      await sendMagicLink(request.email);
      useAuthFlowStore.setState(request);
      router[navigationMethod]('/magic-link');
    },
  });
  return { requestMagicLink: mutate, isSending: isPending, error: error ? getErrorMessage(error) : undefined };
}
