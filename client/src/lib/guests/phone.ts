import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  getCountryCallingCode,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

import { normalizeText } from './normalizeText';

/** An ISO 3166-1 alpha-2 code. Without a supported one, only numbers with a country code are accepted. */
export type Region = string | null | undefined;

const EXTENSION = /[ ,;]*\(?(?:extension|extn?|x|#)[ .:=]*\d{1,6}\)?$|[,;]+\d{1,6}#$/i;
const SCIENTIFIC_NOTATION = /\d[.,]?\d*E\+?\d+$/i;
/**
 * libphonenumber tests a number against every country that shares its calling code (25 for +1), which is slow.
 * All of them accept the national numbers that these patterns capture.
 */
const SHARED_CALLING_CODES = [
  { callingCode: '1', pattern: /^(?:\+?1)?([2-9]\d{9})$/ },
  { callingCode: '44', pattern: /^(?:\+440?|0)([1-9]\d{9})$/ },
  { callingCode: '61', pattern: /^(?:\+610?|0)([2-478]\d{8})$/ },
];
/** Shorter lengths exist here only for service numbers, so a guest's number of that length lacks its area code. */
const MIN_LENGTHS_BY_CALLING_CODE: Record<string, number> = { 1: 10, 55: 10, 61: 9, 91: 10 };
const PHONE_CHARACTERS = /^\(?\+?[\d ()./-]+$/;
/** Longer than any phone number, so cutting there only bounds the work spent on a refused value. */
const MAX_PHONE_TEXT_LENGTH = 250;
const MISSING_DIGIT_LABELS = ['one digit', 'two digits', 'three digits'];

function getCountryCode(region: Region): CountryCode | undefined {
  const code = region?.toUpperCase();
  return code && isSupportedCountry(code) ? code : undefined;
}

/** Strips what surrounds the digits in links and spreadsheets: `tel:`, `="…"`, an extension, number formatting. */
function stripPhoneDecorations(text: string): string {
  return normalizeText(text)
    .trim()
    .slice(0, MAX_PHONE_TEXT_LENGTH)
    .replace(/^(?:tel|sms):\/*|^[='"]+|["']+$/gi, '')
    .replace(/^\d{1,3}(?:,\d{3}){2,}$/, (digits) => digits.replaceAll(',', ''))
    .replace(/^(\d{7,})[.,]00?$/, '$1')
    .replace(EXTENSION, '')
    .trim();
}

function compactPhone(text: string): string {
  return text.replace(/[^\d+]/g, '');
}

function countMissingDigits({ countryCallingCode, nationalNumber }: PhoneNumber): number {
  return Math.max(0, (MIN_LENGTHS_BY_CALLING_CODE[countryCallingCode] ?? 0) - nationalNumber.length);
}

function isComplete(phoneNumber: PhoneNumber): boolean {
  // libphonenumber counts the trunk prefix of a short number as a digit, but only a few plans (Italy's) start with 0.
  if (phoneNumber.nationalNumber.startsWith('0')) return phoneNumber.isValid();
  return countMissingDigits(phoneNumber) === 0 && phoneNumber.isPossible();
}

function describeShortNumber(missingDigitCount: number): string {
  const label = MISSING_DIGIT_LABELS[missingDigitCount - 1];
  return label ? `This number is ${label} short` : 'This number is too short';
}

function parsePossibleNumber(digits: string, defaultCountry: CountryCode | undefined): string | null {
  for (const { callingCode, pattern } of SHARED_CALLING_CODES) {
    const nationalNumber = pattern.exec(digits)?.[1];
    if (!nationalNumber) continue;
    if (digits.startsWith('+') || (defaultCountry && getCountryCallingCode(defaultCountry) === callingCode)) {
      return `+${callingCode}${nationalNumber}`;
    }
  }
  const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  return phoneNumber && isComplete(phoneNumber) ? phoneNumber.number : null;
}

/** Returns the number in E.164, or null unless it has a possible length. Digits are never added or dropped to fit. */
export function normalizePhone(text: string, region: Region): string | null {
  const phoneText = stripPhoneDecorations(text);
  if (!PHONE_CHARACTERS.test(phoneText)) return null;
  const digits = compactPhone(phoneText);
  const phone = parsePossibleNumber(digits, getCountryCode(region));
  // "00" is the international prefix in most of the world, so it also appears in lists read in other regions.
  return phone ?? (digits.startsWith('00') ? parsePossibleNumber(`+${digits.slice(2)}`, undefined) : null);
}

/** Returns the message for a number that `normalizePhone` refused. */
export function describePhoneError(text: string, region: Region): string {
  const phoneText = stripPhoneDecorations(text);
  if (SCIENTIFIC_NOTATION.test(phoneText)) return 'The spreadsheet shortened this number. Type it in full';
  if (!PHONE_CHARACTERS.test(phoneText)) return 'Use digits only, with + before a country code';

  const digits = compactPhone(phoneText);
  const country = getCountryCode(region);
  if (!country && !digits.startsWith('+')) return 'Start with + and the country code';
  const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry: country, extract: false });
  if (phoneNumber && countMissingDigits(phoneNumber) > 0) return describeShortNumber(countMissingDigits(phoneNumber));

  switch (validatePhoneNumberLength(digits, country)) {
    case 'INVALID_COUNTRY':
      return 'Check the country code';
    case 'TOO_SHORT':
      return describeShortNumber(
        MISSING_DIGIT_LABELS.findIndex((_, index) => parsePossibleNumber(digits + '0'.repeat(index + 1), country)) + 1,
      );
    case 'TOO_LONG':
      return digits.startsWith('+')
        ? 'This number is too long'
        : 'This number is too long. If it’s from abroad, start with +';
    default:
      return 'Check the digits of this number';
  }
}

/** Formats an E.164 number for display: nationally inside `region`, with its country code otherwise. */
export function formatPhone(phone: string, region: Region): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  const country = getCountryCode(region);
  const isDomestic = country !== undefined && getCountryCallingCode(country) === phoneNumber.countryCallingCode;
  return isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
