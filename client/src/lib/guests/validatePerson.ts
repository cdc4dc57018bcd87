import { limits } from '@/constants/limits';
import { getLengthError } from '@/lib/text';

import { describeEmailError, normalizeEmail } from './email';
import { normalizeName } from './normalizeText';
import type { Person } from './person';
import { describePhoneError, normalizePhone, type Region } from './phone';

/** A person's fields as typed; an absent value is ''. */
export interface PersonInput {
  name: string;
  phone: string;
  email: string;
}

export type PersonErrorReason =
  'invalid_phone' | 'invalid_email' | 'missing_contact' | 'missing_name' | 'name_too_long';

export interface PersonError {
  field: keyof PersonInput;
  reason: PersonErrorReason;
  message: string;
}

export type PersonValidation =
  { person: Required<Person>; errors: [] } | { person: null; errors: [PersonError, ...PersonError[]] };

/** The one set of rules for a guest or a list entry, however it was entered. Only group-link guests need no contact. */
export function validatePerson(input: PersonInput, region: Region, isContactRequired = true): PersonValidation {
  const name = normalizeName(input.name);
  const hasPhone = input.phone.trim() !== '';
  const hasEmail = input.email.trim() !== '';
  const phone = hasPhone ? normalizePhone(input.phone, region) : null;
  const email = hasEmail ? normalizeEmail(input.email) : null;
  const nameLengthError = getLengthError(name, limits.nameLength);

  const errors: PersonError[] = [];
  if (hasPhone && !phone) {
    errors.push({ field: 'phone', reason: 'invalid_phone', message: describePhoneError(input.phone, region) });
  }
  if (hasEmail && !email) {
    errors.push({ field: 'email', reason: 'invalid_email', message: describeEmailError(input.email) ?? '' });
  }
  if (isContactRequired && !hasPhone && !hasEmail) {
    errors.push({ field: 'phone', reason: 'missing_contact', message: 'Add a phone number or an email' });
  }
  if (name === '') errors.push({ field: 'name', reason: 'missing_name', message: 'Add a name' });
  if (nameLengthError) errors.push({ field: 'name', reason: 'name_too_long', message: nameLengthError });

  const [firstError, ...otherErrors] = errors;
  return firstError
    ? { person: null, errors: [firstError, ...otherErrors] }
    : { person: { name, phone, email }, errors: [] };
}
