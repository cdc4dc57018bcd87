import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useCloseAuthFlow } from '@/hooks/account/useAuthFlow';
import { useForm } from '@/hooks/ui/useForm';
import { getNewPasswordError } from '@/lib/credentials';
import { showToast } from '@/store/toast';
import { changePassword } from '@/sync/auth';

import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './CredentialFields';

export function NewPasswordScreen(): ReactElement {
  const closeAuthFlow = useCloseAuthFlow();
  const form = useForm({
    initialValues: { newPassword: '' },
    validators: { newPassword: getNewPasswordError },
    onSubmit: async (values) => {
      await changePassword(values);
      showToast('Password saved');
      closeAuthFlow();
    },
  });

  return (
    <AuthLayout title="Set a new password" subtitle="You’re signed in. Choose a password for next time.">
      <NewPasswordField {...form.getFieldProps('newPassword')} onSubmitEditing={form.submit} />
      {form.formError && <Notice tone="no" message={form.formError} />}
      <Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />
      <TextLink label="Not now" isMuted onPress={closeAuthFlow} />
    </AuthLayout>
  );
}
