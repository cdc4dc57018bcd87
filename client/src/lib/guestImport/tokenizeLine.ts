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
const PARTY_SIZE = [
  String.raw`\(\+?\d\d?\)(?![ .-]*\(?\d)`,
  String.raw`\([2-9]\)(?= \(?\d{3}\)?[ .-]\d{3}[ .-]\d{4}\b)`,
  String.raw`(?<=\d )\+ ?\d$|(?<=[a-z] )x\d(?= )`,
  String.raw`(?<=\d{2} )(?:[-(/] ?)?\d (?:kid|child|adult|people|person|pessoa|ppl|pax|guest|seat|kind|erwachsene|enfant)[a-z]*`,
].join('|');
const PRICE = String.raw`[$€£₹]\d{1,5}(?:\.\d\d)?(?![\w@])`;
const NON_CONTACT = new RegExp(
  String.raw`https?://\S+|(?<![\w+./-])(?:(?:${DATE})(?:[ T]${TIME})?|${TIME})(?![\w@]|[./-]\d)|${PARTY_SIZE}|${PRICE}|\?subject=[^\s)>]*`,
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
/** "Bo Ruiz-bo@example.com": a capitalized word after another word, then a hyphen and an address in lower case. */
const HYPHEN_BEFORE_EMAIL = /(?<=\p{L} )(\p{Lu}[\p{L}’']{1,30})-(?=[a-z\d][\w.+-]{0,63}@)/gu;
/** A postal code that ends a cell, after a state or soon after a street address. */
const POSTAL_CODE =
  /[ \t,;]\d{5}(?:-\d{4})?(?=[\t,;]|$)(?<=(?:, [A-Z]{2}|[\t,;] ?\d{1,5} \p{L}\D{1,80})[ \t,;][\d-]{5,10})/gu;
const WORD_BEFORE_EMAIL = /(?<![\p{L}\d.])([a-z]{1,30})[._]? $/u;
const PHONE_BOUNDARY = /[ /]+/g;
const MIN_PHONE_DIGIT_COUNT = 5;
/** A shorter number that ends the line is still reported as an incomplete phone. */
const MIN_FINAL_PHONE_DIGIT_COUNT = 3;
const MIN_PHONE_PAIR_DIGIT_COUNT = 16;
const MAX_PHONE_PAIR_LENGTH = 50;
const NAME_SEARCH_LENGTH = 30;

interface ContactMatch {
  field: ContactField;
  value: string;
  start: number;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** `matchAll` would copy the pattern for every line, which takes longer than matching it. */
function findMatches(text: string, pattern: RegExp, field: ContactField): ContactMatch[] {
  const matches: ContactMatch[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push({ field, value: match[0], start: match.index });
  }
  return matches;
}

/** Replaces each match with tabs, so that the indexes of the remaining text stay the same. */
function maskMatches(text: string, matches: ContactMatch[]): string {
  let maskedText = '';
  for (const { value, start } of matches)
    maskedText += text.slice(maskedText.length, start) + '\t'.repeat(value.length);
  return maskedText + text.slice(maskedText.length);
}

/** Splits two numbers written side by side, but only where both halves are complete numbers. */
function splitPhonePair(match: ContactMatch, region: Region): ContactMatch[] {
  const { value, start } = match;
  if (value.length > MAX_PHONE_PAIR_LENGTH || countDigits(value) < MIN_PHONE_PAIR_DIGIT_COUNT) return [match];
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
  const candidates = findMatches(text, PHONE_PATTERN, 'phone');
  const phones = candidates.filter(({ value }) => countDigits(value) >= MIN_PHONE_DIGIT_COUNT);
  if (phones.length > 0 || hasEmail) return phones.flatMap((phone) => splitPhonePair(phone, region));
  return candidates
    .slice(-1)
    .filter(({ value }) => countDigits(value) >= MIN_FINAL_PHONE_DIGIT_COUNT && text.trimEnd().endsWith(value));
}

/** Separates a name from an address that it touches, unless the word repeats the name: "Jean Jean-luc@example.com". */
function separateNameFromEmail(text: string): string {
  if (!text.includes('@')) return text;
  return text
    .replace(HYPHEN_BEFORE_EMAIL, (match, word: string, index: number) =>
      text.slice(Math.max(0, index - NAME_SEARCH_LENGTH), index).includes(word) ? match : `${word} `,
    )
    .replace(UNSPACED_CJK_NAME, '$& ');
}

/** Extends the match over "bo" in "Bo Ruiz, bo ruiz@example.com", so that the space is reported as a typo. */
function includeDetachedLocalPart(match: ContactMatch, text: string): ContactMatch {
  const precedingText = text.slice(Math.max(0, match.start - NAME_SEARCH_LENGTH), match.start);
  const [detachedText, word] = WORD_BEFORE_EMAIL.exec(precedingText) ?? [];
  if (!detachedText || !word) return match;
  const nameWords = precedingText.slice(0, -detachedText.length).split(/\P{L}+/u);
  const capitalizedWord = word.charAt(0).toUpperCase() + word.slice(1);
  if (!nameWords.includes(capitalizedWord)) return match;
  return { ...match, value: detachedText + match.value, start: match.start - detachedText.length };
}

/** Finds everything in a line that is meant as a phone or an email, valid or not, and the text around it. */
export function tokenizeLine(line: string, region: Region): TokenizedLine {
  const text = separateNameFromEmail(line.replace(NON_CONTACT, '').replace(POSTAL_CODE, ''));
  const emails = EMAIL_HINT.test(text) ? findMatches(text, EMAIL_PATTERN, 'email') : [];
  const phones = findPhones(maskMatches(text, emails), emails.length > 0, region);
  const matches = emails.map((email) => includeDetachedLocalPart(email, text)).concat(phones);
  matches.sort((first, second) => first.start - second.start);

  let offset = 0;
  const tokens = matches.map(({ field, value, start }): ContactToken => {
    const precedingText = text.slice(offset, start);
    offset = start + value.length;
    return { field, value, precedingText };
  });
  return { tokens, trailingText: text.slice(offset) };
}
