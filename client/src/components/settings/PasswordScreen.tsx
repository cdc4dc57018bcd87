import { Redirect } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { CurrentPasswordField, NewPasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { getAccount } from '@/hooks/account/useAccount';
import { useMagicLinkSender } from '@/hooks/account/useAuthFlow';
import { goBack } from '@/hooks/navigation';
import { useForm } from '@/hooks/ui/useForm';
import { getNewPasswordError, getPasswordError } from '@/lib/credentials';
import { useSessionStore } from '@/store/session';
import { showToast } from '@/store/toast';
import { changePassword } from '@/sync/auth';

export function PasswordScreen(): ReactElement {
  const email = useSessionStore((state) => (state.token === null ? undefined : state.account?.email));
  const [hasPassword] = useState(() => getAccount()?.hasPassword ?? true);
  const newPasswordRef = useRef<TextInput>(null);
  const magicLink = useMagicLinkSender('replace');
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validators: { currentPassword: hasPassword ? getPasswordError : () => undefined, newPassword: getNewPasswordError },
    fieldNameByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async (values) => {
      await changePassword(hasPassword ? values : { newPassword: values.newPassword });
      showToast('Password saved');
      goBack();
    },
  });
  const errorMessage = form.formError ?? magicLink.error;

  if (email === undefined) return <Redirect href="/settings" />;
  return (
    <Screen
      header={<Header title={hasPassword ? 'Change password' : 'Set a password'} />}
      footer={<Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Text color="textSecondary">You stay signed in here. Your other devices will ask you to sign in again.</Text>
      {hasPassword && (
        <CurrentPasswordField
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          {...form.getFieldProps('currentPassword')}
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
      )}
      <NewPasswordField ref={newPasswordRef} {...form.getFieldProps('newPassword')} onSubmitEditing={form.submit} />
      {errorMessage && <Notice tone="no" message={errorMessage} />}
      {hasPassword && (
        <TextLink
          prefix="Forgot it?"
          label="Email me a link"
          disabled={magicLink.isSending}
          onPress={() => magicLink.requestMagicLink({ email, isResettingPassword: true })}
        />
      )}
    </Screen>
  );
}
