import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { getInitialEmail, useCloseAuthFlow } from '@/hooks/account/useAuthFlow';
import { useForm } from '@/hooks/ui/useForm';
import { getEmailError, getNewPasswordError } from '@/lib/credentials';
import { useAuthFlowStore } from '@/store/authFlow';
import { signUp } from '@/sync/auth';

import { AuthLayout } from './AuthLayout';
import { EmailField, NewPasswordField } from './CredentialFields';

export function SignUpScreen(): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const closeAuthFlow = useCloseAuthFlow();
  const form = useForm({
    initialValues: { email: getInitialEmail(), password: '' },
    validators: { email: getEmailError, password: getNewPasswordError },
    onSubmit: (credentials) => signUp(credentials).then(closeAuthFlow),
  });

  function openSignIn(): void {
    useAuthFlowStore.setState({ email: form.values.email });
    router.replace('/sign-in');
  }

  return (
    <AuthLayout
      title="Create your account"
      subtitle={`Your first event is free, for up to ${limits.freeGuestCount} guests.`}
    >
      <EmailField {...form.getFieldProps('email')} onSubmitEditing={() => passwordRef.current?.focus()} />
      <NewPasswordField
        ref={passwordRef}
        label="Password"
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      {form.formError && <Notice tone="no" message={form.formError} />}
      <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submit} />
      <TextLink prefix="Have an account?" label="Sign in" onPress={openSignIn} />
    </AuthLayout>
  );
}
