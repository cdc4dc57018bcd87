import {
  isPossiblePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  getCountryCallingCode,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js';

import { normalizeText } from './normalizeText';

/** An ISO 3166-1 alpha-2 code. Without a supported one, only numbers with a country code are accepted. */
export type Region = string | null | undefined;

const EXTENSION = /[ ,;]*\(?(?:extension|extn?|x|#)[ .:=]*\d{1,6}\)?$|[,;]+\d{1,6}#$/i;
const SCIENTIFIC_NOTATION = /\d[.,]?\d*E\+?\d+$/i;
const NORTH_AMERICAN_NUMBER = /^(?:\+?1)?([2-9]\d{9})$/;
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

function parsePossibleNumber(digits: string, defaultCountry: CountryCode | undefined): string | null {
  // libphonenumber tests a North American number against each of 25 countries, which all accept ten digits.
  const nationalNumber = NORTH_AMERICAN_NUMBER.exec(digits)?.[1];
  if (nationalNumber && (digits.startsWith('+') || (defaultCountry && getCountryCallingCode(defaultCountry) === '1'))) {
    return `+1${nationalNumber}`;
  }
  const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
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
  const missingDigits = MISSING_DIGIT_LABELS.find((_, index) =>
    isPossiblePhoneNumber(digits + '0'.repeat(index + 1), country),
  );
  switch (validatePhoneNumberLength(digits, country)) {
    case 'INVALID_COUNTRY':
      return 'Check the country code';
    case 'TOO_SHORT':
      return missingDigits ? `This number is ${missingDigits} short` : 'This number is too short';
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
