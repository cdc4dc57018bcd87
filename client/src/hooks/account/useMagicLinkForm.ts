import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getErrorMessage } from '@/api/errors';
import { type Form, useForm } from '@/hooks/ui/useForm';
import { getMagicCodeError, parseMagicCode } from '@/lib/credentials';
import { useAuthFlowStore } from '@/store/authFlow';
import { showToast } from '@/store/toast';
import { redeemMagicCode, sendMagicLink } from '@/sync/auth';

import { useCloseAuthFlow } from './useAuthFlow';

interface MagicLinkForm {
  form: Form<'code'>;
  /** Submits as soon as the code is complete. */
  changeCode: (text: string) => void;
  resendMail: () => void;
  isResending: boolean;
}

/** `linkCode` is the code of an opened link, or '' when the host is to type it. */
export function useMagicLinkForm(email: string, linkCode: string): MagicLinkForm {
  const closeAuthFlow = useCloseAuthFlow();
  const form = useForm({
    initialValues: { code: parseMagicCode(linkCode) },
    validators: { code: getMagicCodeError },
    fieldNameByErrorCode: { invalid_code: 'code', code_expired: 'code' },
    onSubmit: async ({ code }) => {
      await redeemMagicCode(email, code);
      if (useAuthFlowStore.getState().isResettingPassword) router.replace('/new-password');
      else closeAuthFlow();
    },
  });

  const { onChangeText: setCode } = form.getFieldProps('code');
  const resend = useMutation({
    mutationFn: () => sendMagicLink(email),
    onSuccess: () => {
      setCode('');
      showToast('We sent a new code');
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  function changeCode(text: string): void {
    const code = parseMagicCode(text);
    if (getMagicCodeError(code) !== undefined) setCode(code);
    else if (code !== form.values.code) form.submitValues({ code });
  }

  // Sign-in moves this device's drafts into the account, so a link that it did not request waits for a tap.
  const redeemRequestedLink = useEffectEvent(() => {
    if (linkCode !== '' && email === useAuthFlowStore.getState().magicLinkEmail) form.submit();
  });
  useEffect(() => redeemRequestedLink(), []);

  return { form, changeCode, resendMail: resend.mutate, isResending: resend.isPending };
}
