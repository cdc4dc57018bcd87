import type { ContactField } from '@/lib/guests/person';
import { normalizePhone, type Region } from '@/lib/guests/phone';

export interface ContactToken {
  field: ContactField;
  value: string;
  /** The text between the previous contact, or the start of the line, and this one. */
  precedingText: string;
}

export interface TokenizedLine {
  tokens: ContactToken[];
  trailingText: string;
}

const EMAIL_CHARACTER = String.raw`[^\s<>()[\],;:"“”|/?@]`;
const EMAIL_START = `(?<!${EMAIL_CHARACTER})`;
const DOMAIN = String.raw`[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}`;
// Mistyped addresses match too (a space beside the @, two of them, none), so that they are reported as such.
const EMAIL = [
  `${EMAIL_START}${EMAIL_CHARACTER}+(?: ?@ ?(?=${DOMAIN}(?![\\w.@-]*@))|@+)${EMAIL_CHARACTER}*(?:@${EMAIL_CHARACTER}+)?`,
  String.raw`${EMAIL_START}(?<!/)(?!www\.)[\w.+#-]+\.(?:com|org|net|edu)(?![\w.@/-])`,
].join('|');

const DATE = String.raw`(?:19|20)\d\d[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](?:19|20)\d\d|\d\d?/\d\d?/\d\d`;
const TIME = String.raw`\d\d?:\d\d(?::\d\d)?(?: ?[ap]m\b)?`;
const PARTY_SIZE = String.raw`\(\+?\d\d?\)(?![ .-]*\(?\d)|(?<=\d )\+ ?\d$`;
const NON_CONTACT = new RegExp(
  String.raw`https?://\S+|(?<![\w+./-])(?:(?:${DATE})(?:[ T]${TIME})?|${TIME})(?![\w@]|[./-]\d)|${PARTY_SIZE}|\?subject=[^\s)>]*`,
  'gi',
);

const SPREADSHEET_NUMBER = String.raw`\d[.,]\d+E\+?\d+|(?<![^\t;"])\d{1,3}(?:,\d{3}){2,}(?![^\t;"])`;
// "O" and "l" typed for 0 and 1 stay inside the match, which is then refused; dropping them would change the number.
const DIGIT_SEQUENCE = String.raw`(?:\(?\+ ?)?\(?\d(?:[ ()./-]{0,3}[Ol]{0,2}\d)*(?:[Ol]\b)?`;
const EXTENSION = String.raw`(?:[ ,;]{0,2}\(?(?:extension|extn?|x|#)[ .:=]{0,2}\d{1,6}\b(?!@)\)?)?`;
const PHONE = `${SPREADSHEET_NUMBER}|${DIGIT_SEQUENCE}${EXTENSION}`;

const EMAIL_PATTERN = new RegExp(EMAIL, 'gi');
const EMAIL_HINT = /@|\.[a-z]{3}/i;
const PHONE_PATTERN = new RegExp(PHONE, 'gi');
/** Chinese, Japanese and Korean text puts no space between a name and an address. */
const UNSPACED_CJK_NAME = /[\u3040-\u9fff\uac00-\ud7a3](?=[\w.+-]+@)/g;
const PHONE_BOUNDARY = /[ /]+/g;
const MIN_PHONE_DIGIT_COUNT = 5;
/** A shorter number that ends the line is still reported as an incomplete phone. */
const MIN_FINAL_PHONE_DIGIT_COUNT = 3;
const MIN_PHONE_PAIR_DIGIT_COUNT = 16;
const MAX_PHONE_PAIR_LENGTH = 50;

interface ContactMatch {
  field: ContactField;
  value: string;
  start: number;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function maskMatch(match: string): string {
  return '\t'.repeat(match.length);
}

/** Splits two numbers written side by side, but only where both halves are complete numbers. */
function splitPhonePair(match: ContactMatch, region: Region): ContactMatch[] {
  const { value, start } = match;
  if (countDigits(value) < MIN_PHONE_PAIR_DIGIT_COUNT || value.length > MAX_PHONE_PAIR_LENGTH) return [match];
  for (const boundary of value.matchAll(PHONE_BOUNDARY)) {
    const secondStart = boundary.index + boundary[0].length;
    const [first, second] = [value.slice(0, boundary.index), value.slice(secondStart)];
    const isBalanced = Math.abs(countDigits(first) - countDigits(second)) <= 3;
    if (isBalanced && normalizePhone(first, region) && normalizePhone(second, region)) {
      return [
        { ...match, value: first },
        { ...match, value: second, start: start + secondStart },
      ];
    }
  }
  return [match];
}

function findPhones(text: string, hasEmail: boolean, region: Region): ContactMatch[] {
  const candidates = [...text.matchAll(PHONE_PATTERN)].map((match): ContactMatch => ({
    field: 'phone',
    value: match[0],
    start: match.index,
  }));
  const phones = candidates.filter(({ value }) => countDigits(value) >= MIN_PHONE_DIGIT_COUNT);
  if (phones.length > 0 || hasEmail) return phones.flatMap((phone) => splitPhonePair(phone, region));
  return candidates
    .slice(-1)
    .filter(({ value }) => countDigits(value) >= MIN_FINAL_PHONE_DIGIT_COUNT && text.trimEnd().endsWith(value));
}

/** Finds everything in a line that is meant as a phone or an email, valid or not, and the text around it. */
export function tokenizeLine(line: string, region: Region): TokenizedLine {
  const text = line.replace(NON_CONTACT, '').replace(UNSPACED_CJK_NAME, '$& ');
  const emails = [...(EMAIL_HINT.test(text) ? text.matchAll(EMAIL_PATTERN) : [])].map((match): ContactMatch => ({
    field: 'email',
    value: match[0],
    start: match.index,
  }));
  const textWithoutEmails = emails.length > 0 ? text.replace(EMAIL_PATTERN, maskMatch) : text;
  const matches = [...emails, ...findPhones(textWithoutEmails, emails.length > 0, region)];
  matches.sort((first, second) => first.start - second.start);

  let offset = 0;
  const tokens = matches.map(({ field, value, start }): ContactToken => {
    const precedingText = text.slice(offset, start);
    offset = start + value.length;
    return { field, value, precedingText };
  });
  return { tokens, trailingText: text.slice(offset) };
}
