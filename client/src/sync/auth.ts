import { callApi } from '@/api/client';
import { queryClient, queryKeys } from '@/api/queryClient';
import { normalizeEmail } from '@/lib/guests/email';
import { useAuthFlowStore } from '@/store/authFlow';

import { endSession, startSession } from './account';

interface Credentials {
  email: string;
  password: string;
}

const LOGOUT_TIMEOUT_MS = 3000;

/** An address that is not valid stays as typed, so that the server reports why. */
function normalizeEmailIfValid(email: string): string {
  return normalizeEmail(email) ?? email;
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await startSession(
    await callApi((api) => api.POST('/auth/login', { body: { email: normalizeEmailIfValid(email), password } })),
  );
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await startSession(
    await callApi((api) => api.POST('/auth/signup', { body: { email: normalizeEmailIfValid(email), password } })),
  );
}

export async function sendMagicLink(email: string): Promise<void> {
  const body = { email: normalizeEmailIfValid(email) };
  await callApi((api) => api.POST('/auth/magic', { body }));
  useAuthFlowStore.setState({ magicLinkEmail: body.email });
}

export async function redeemMagicCode(email: string, code: string): Promise<void> {
  await startSession(await callApi((api) => api.POST('/auth/magic/verify', { body: { email, code } })));
}

export async function changePassword(body: { currentPassword?: string; newPassword: string }): Promise<void> {
  queryClient.setQueryData(queryKeys.account, await callApi((api) => api.PUT('/me/password', { body })));
}

export async function resendVerificationMail(): Promise<void> {
  await callApi((api) => api.POST('/me/verification-mail'));
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too. A session that could not be revoked expires on the server.
  await Promise.allSettled([callApi((api) => api.POST('/auth/logout'), { timeoutMs: LOGOUT_TIMEOUT_MS })]);
  await endSession();
}

export async function deleteAccount(): Promise<void> {
  await callApi((api) => api.DELETE('/me'));
  await endSession();
}
