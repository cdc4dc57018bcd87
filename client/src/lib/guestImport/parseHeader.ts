import Papa from 'papaparse';

import {
  containsTerm,
  EMAIL_TERMS,
  EXCLUDED_COLUMN_TERMS,
  FIRST_NAME_TERMS,
  FULL_NAME_TERMS,
  GENERIC_CONTACT_TERMS,
  LAST_NAME_TERMS,
  MIDDLE_NAME_TERMS,
  MOBILE_TERMS,
  normalizeTerm,
  PHONE_TERMS,
} from './vocabulary';

export type ColumnRole =
  | 'fullName'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'nickname'
  | 'mobile'
  | 'phone'
  | 'email'
  | 'contact'
  | 'contactLabel'
  | 'countryCode'
  | 'excluded'
  | 'other';

export interface TableHeader {
  delimiter: string;
  roles: ColumnRole[];
}

export const NAME_ROLES: readonly ColumnRole[] = ['firstName', 'middleName', 'fullName', 'lastName'];
export const CONTACT_ROLES: readonly ColumnRole[] = ['mobile', 'phone', 'email', 'contact'];

const DELIMITERS = ['\t', ';', '|', ','];
const CONTACT_DATA = /@|\d{3}/;
const NAME_WORD = /\b(?:names?|nom|nome|nombre|naam)\b/i;
const MAX_HEADER_LENGTH = 10_000;

function getColumnRole(cell: string): ColumnRole {
  const term = normalizeTerm(cell);
  if (FULL_NAME_TERMS.has(term)) return 'fullName';
  if (FIRST_NAME_TERMS.has(term)) return 'firstName';
  if (MIDDLE_NAME_TERMS.has(term)) return 'middleName';
  if (LAST_NAME_TERMS.has(term)) return 'lastName';
  if (term === 'nickname') return 'nickname';
  if (GENERIC_CONTACT_TERMS.has(term)) return 'contact';
  if (containsTerm(term, EXCLUDED_COLUMN_TERMS)) return 'excluded';
  if (/\b(?:country|calling|dial|dialing|dialling) code$/.test(term)) return 'countryCode';
  if (/ (?:label|type)$/.test(term)) return 'contactLabel';

  const isMobile = containsTerm(term, MOBILE_TERMS);
  const isPhone = isMobile || containsTerm(term, PHONE_TERMS);
  if (containsTerm(term, EMAIL_TERMS)) return isPhone ? 'contact' : 'email';
  if (isPhone) return isMobile ? 'mobile' : 'phone';
  if (/\bfirst name$/.test(term)) return 'firstName';
  if (/\blast name$/.test(term)) return 'lastName';
  return /\b(?:your|full|guest|attendee|member) name\b/.test(term) ? 'fullName' : 'other';
}

/** Beside "Name" or a first and a last name, a column such as "Guest" or "People" is a companion or a count. */
function dropSecondaryNameColumns(roles: ColumnRole[], cells: string[]): ColumnRole[] {
  const isExplicitName = (index: number): boolean => roles[index] === 'fullName' && NAME_WORD.test(cells[index] ?? '');
  const hasExplicitName =
    (roles.includes('firstName') && roles.includes('lastName')) || roles.some((_, index) => isExplicitName(index));
  return roles.map((role, index) =>
    hasExplicitName && role === 'fullName' && !isExplicitName(index) ? 'other' : role,
  );
}

/** Without a plain name column, uses one that mentions a name, preferring a parent's, whose details the row holds. */
function addFallbackNameColumn(roles: ColumnRole[], cells: string[]): ColumnRole[] {
  const hasContactColumn = roles.some((role) => CONTACT_ROLES.includes(role));
  if (!hasContactColumn || roles.some((role) => NAME_ROLES.includes(role))) return roles;
  const nameCells = cells.filter(
    (cell, index) => roles[index] === 'other' && (NAME_WORD.test(cell) || /contact/i.test(cell)),
  );
  const nameCell = nameCells.find((cell) => /parent|guardian/i.test(cell)) ?? nameCells[0];
  return roles.map((role, index) => (cells[index] === nameCell ? 'fullName' : role));
}

export function splitRow(text: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 && data[0] ? data[0] : text.split(delimiter);
}

/** Returns the delimiter and the column roles when `text` is a row of column headers. */
export function parseHeader(text: string): TableHeader | null {
  if (text.length > MAX_HEADER_LENGTH || CONTACT_DATA.test(text)) return null;
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const cells = splitRow(text, delimiter);
    const roles = addFallbackNameColumn(cells.map(getColumnRole), cells);
    const knownRoles = roles.filter((role) => NAME_ROLES.includes(role) || CONTACT_ROLES.includes(role));
    const hasPlainHeader = /\bname\b/i.test(text);
    if (knownRoles.length >= 2 || (knownRoles.length === 1 && hasPlainHeader)) {
      return { delimiter, roles: dropSecondaryNameColumns(roles, cells) };
    }
  }
  return null;
}
