import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/spacing';
import { useMagicLinkForm } from '@/hooks/account/useMagicLinkForm';
import { goBack } from '@/hooks/navigation';
import { normalizeEmail } from '@/lib/guests/email';
import { useAuthFlowStore } from '@/store/authFlow';
import { useSessionStore } from '@/store/session';

import { AuthLayout } from './AuthLayout';

/** `linkEmail` and `linkCode` are the parameters of `festoon://magic-link`, or '' without a link. */
export function MagicLinkScreen({ linkEmail, linkCode }: { linkEmail: string; linkCode: string }): ReactElement {
  const requestedEmail = useAuthFlowStore((state) => state.magicLinkEmail);
  // An address has no spaces, so a space is a "+" that the URL's decoder replaced.
  const email = normalizeEmail(linkEmail.replaceAll(' ', '+')) ?? requestedEmail;
  if (email === null) return <Redirect href="/sign-in" />;
  return <CodeForm key={`${email}:${linkCode}`} email={email} linkCode={linkCode} />;
}

function CodeForm({ email, linkCode }: { email: string; linkCode: string }): ReactElement {
  const { form, changeCode, resendMail, isResending } = useMagicLinkForm(email, linkCode);
  const currentEmail = useSessionStore((state) => state.account?.email ?? email);
  const hasLink = linkCode !== '';

  return (
    <AuthLayout
      title={hasLink ? 'Almost there' : 'Check your email'}
      subtitle={
        hasLink
          ? `Sign in as ${email}.`
          : `Open the link we sent to ${email}, or type its code. Both work for 15 minutes.`
      }
      onBack={router.canGoBack() ? goBack : undefined}
    >
      <TextField
        label={`${limits.magicCodeLength}-digit code`}
        {...form.getFieldProps('code')}
        onChangeText={changeCode}
        textVariant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        inputStyle={styles.code}
      />
      {currentEmail !== email && <Notice tone="maybe" message={`This switches from ${currentEmail}.`} />}
      {form.formError && <Notice tone="no" message={form.formError} />}
      <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
      <TextLink prefix="Nothing arrived?" label="Send a new code" disabled={isResending} onPress={resendMail} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: spacing.md },
});
