import { limits } from '@/constants/limits';

import { describeEmailError } from './guests/email';
import { countCodePoints, getLengthError } from './text';

export function getEmailError(email: string): string | undefined {
  return email.trim() === '' ? 'Enter your email' : (describeEmailError(email) ?? undefined);
}

export function getPasswordError(password: string): string | undefined {
  return password === '' ? 'Enter your password' : undefined;
}

export function getNewPasswordError(password: string): string | undefined {
  if (countCodePoints(password) < limits.passwordMinLength)
    return `Use at least ${limits.passwordMinLength} characters`;
  return getLengthError(password, limits.passwordMaxLength);
}

/** Extracts the code from typed or pasted text: "123 456", "Your code is 123456." or the whole link. */
export function parseMagicCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText = /[?&#]code=([^&\s]*)/.exec(normalizedText)?.[1] ?? normalizedText;
  const embeddedCode = new RegExp(`\\b\\d{${limits.magicCodeLength}}\\b`).exec(codeText)?.[0];
  return embeddedCode ?? codeText.replace(/\D/g, '').slice(0, limits.magicCodeLength);
}

export function getMagicCodeError(code: string): string | undefined {
  return code.length === limits.magicCodeLength ? undefined : `Enter all ${limits.magicCodeLength} digits`;
}
