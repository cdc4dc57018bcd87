import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { type SignInPurpose, signInRequestStore } from '@/hooks/account/requestSignIn';
import { getInitialEmail, useCloseAuthFlow, useMagicLinkSender } from '@/hooks/account/useAuthFlow';
import { useForm } from '@/hooks/ui/useForm';
import { getEmailError, getPasswordError } from '@/lib/credentials';
import { useAuthFlowStore } from '@/store/authFlow';
import { useIsSessionExpired } from '@/store/session';
import { signIn } from '@/sync/auth';

import { AuthLayout } from './AuthLayout';
import { CurrentPasswordField, EmailField } from './CredentialFields';

const HEADING_BY_PURPOSE: Record<SignInPurpose, { title: string; subtitle: string }> = {
  send: { title: 'Sign in to send', subtitle: 'Your drafts come with you.' },
  purchase: { title: 'Sign in to unlock', subtitle: 'So Unlock All stays yours on every device.' },
  sync: { title: 'Welcome back', subtitle: 'Your events and lists, on every device.' },
};
const EXPIRED_SESSION_HEADING = { title: 'Welcome back', subtitle: 'Sign in again. Your changes are kept.' };

export function SignInScreen(): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const closeAuthFlow = useCloseAuthFlow();
  const purpose = signInRequestStore.usePendingRequest((state) => state.request?.input ?? 'sync');
  const isSessionExpired = useIsSessionExpired();
  const magicLink = useMagicLinkSender();
  const form = useForm({
    initialValues: { email: getInitialEmail(), password: '' },
    validators: { email: getEmailError, password: getPasswordError },
    fieldNameByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (credentials) => signIn(credentials).then(closeAuthFlow),
  });
  const { email } = form.values;
  const errorMessage = form.formError ?? magicLink.error;

  function emailLink(isResettingPassword: boolean): void {
    if (form.validateField('email')) magicLink.requestMagicLink({ email, isResettingPassword });
  }

  function openSignUp(): void {
    useAuthFlowStore.setState({ email });
    router.replace('/sign-up');
  }

  return (
    <AuthLayout {...(isSessionExpired ? EXPIRED_SESSION_HEADING : HEADING_BY_PURPOSE[purpose])}>
      <EmailField {...form.getFieldProps('email')} onSubmitEditing={() => passwordRef.current?.focus()} />
      <CurrentPasswordField ref={passwordRef} {...form.getFieldProps('password')} onSubmitEditing={form.submit} />
      <View style={styles.forgotLink}>
        <TextLink label="Forgot password?" isMuted disabled={magicLink.isSending} onPress={() => emailLink(true)} />
      </View>
      {errorMessage && <Notice tone="no" message={errorMessage} />}
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        label="Email me a link"
        variant="outline"
        icon={Mail}
        isLoading={magicLink.isSending}
        onPress={() => emailLink(false)}
      />
      <TextLink prefix="New to Festoon?" label="Create an account" onPress={openSignUp} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginTop: -spacing.md, marginBottom: -spacing.sm },
});
