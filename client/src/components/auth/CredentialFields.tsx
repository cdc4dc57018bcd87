import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';

type CredentialFieldProps = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: CredentialFieldProps): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function CurrentPasswordField(props: CredentialFieldProps): ReactElement {
  return <TextField label="Password" isPassword autoComplete="current-password" returnKeyType="go" {...props} />;
}

export function NewPasswordField(props: CredentialFieldProps): ReactElement {
  return (
    <TextField
      label="New password"
      hint={`At least ${limits.passwordMinLength} characters`}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${limits.passwordMinLength};`}
      returnKeyType="go"
      {...props}
    />
  );
}
