import { normalizeText } from './normalizeText';

// These rules accept a subset of what the server's email-validator accepts, so a saved guest is never refused later.
const MAX_EMAIL_BYTES = 254;
const MAX_LOCAL_PART_BYTES = 64;
const MAX_LABEL_LENGTH = 63;
/** A label of up to this many UTF-8 bytes stays within MAX_LABEL_LENGTH in Punycode. */
const MAX_INTERNATIONAL_LABEL_BYTES = 40;
const LOCAL_PART_ATOM = /^[\p{L}\d!#$%&'*+/=?^_`{|}~-]+$/u;
const ASCII_LABEL = /^[a-z\d-]+$/;
const INTERNATIONAL_LABEL = /^[a-z\dß-öø-ÿąćčďęěğłńňőřśşšťůűźżžа-яёєіїά-ώ\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fa5-]+$/;
const MISPLACED_HYPHEN = /^-|-$|^..--/;
const TOP_LEVEL_DOMAIN = /^\p{L}{2,}$/u;
const RESERVED_TOP_LEVEL_DOMAINS = new Set(['arpa', 'invalid', 'local', 'localhost', 'onion', 'test']);

function stripEmailDecorations(text: string): string {
  return normalizeText(text)
    .trim()
    .replace(/^[<"'‘“]*(?:mailto:)?|[>"'’”.,;]+$/gi, '')
    .replaceAll('’', "'")
    .toLowerCase()
    .normalize('NFC');
}

function countUtf8Bytes(text: string): number {
  return /^[ -~]*$/.test(text) ? text.length : new TextEncoder().encode(text).length;
}

function isValidDomainLabel(label: string): boolean {
  if (MISPLACED_HYPHEN.test(label)) return false;
  if (ASCII_LABEL.test(label)) return label.length <= MAX_LABEL_LENGTH;
  return INTERNATIONAL_LABEL.test(label) && countUtf8Bytes(label) <= MAX_INTERNATIONAL_LABEL_BYTES;
}

function findEmailError(email: string): string | null {
  const [localPart = '', domain, ...extraParts] = email.split('@');
  if (domain === undefined) return 'This email needs an @';
  if (/\s/.test(email)) return 'An email can’t have spaces';
  if (extraParts.length > 0) return 'An email has only one @';
  if (localPart === '') return 'Add the part before the @';
  if (domain === '') return 'Add the part after the @';
  if (countUtf8Bytes(email) > MAX_EMAIL_BYTES || countUtf8Bytes(localPart) > MAX_LOCAL_PART_BYTES) {
    return 'This email is too long';
  }
  if (!localPart.split('.').every((atom) => LOCAL_PART_ATOM.test(atom))) return 'Check the part before the @';

  const labels = domain.split('.');
  const topLevelDomain = labels.at(-1) ?? '';
  if (!labels.every(isValidDomainLabel)) return 'Check the part after the @';
  if (labels.length < 2 || !TOP_LEVEL_DOMAIN.test(topLevelDomain)) return 'This email needs an ending, like .com';
  if (RESERVED_TOP_LEVEL_DOMAINS.has(topLevelDomain)) return `Email can’t be sent to a .${topLevelDomain} address`;
  return null;
}

/** Returns the address in lower case, or null when it is not valid. */
export function normalizeEmail(text: string): string | null {
  const email = stripEmailDecorations(text);
  return findEmailError(email) === null ? email : null;
}

/** Returns the message for an invalid address, or null for a valid one. */
export function describeEmailError(text: string): string | null {
  return findEmailError(stripEmailDecorations(text));
}
