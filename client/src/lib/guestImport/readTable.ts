import Papa from 'papaparse';

import { normalizeEmail } from '@/lib/guests/email';
import { normalizeName } from '@/lib/guests/normalizeText';
import { normalizePhone, type Region } from '@/lib/guests/phone';

import { hasMobileLabel } from './extractName';
import { CONTACT_ROLES, NAME_ROLES, splitRow, type ColumnRole, type TableHeader } from './parseHeader';
import { hasContent } from './readFreeText';
import { readLine } from './readLine';
import { tokenizeLine } from './tokenizeLine';
import type { RawContact, RawEntry, SourceLine } from './types';
import { FILLER_TERMS, normalizeTerm } from './vocabulary';

interface TableRow {
  cells: string[];
  lines: SourceLine[];
}

const CONTACT_DATA = /@|(?:\d[ ().-]*){5}/;
/** A column headed "Number" can hold a row number or a party size. */
const ROW_NUMBER = /^\d{1,2}$/;
const EMAIL_WITH_SPACE = /^[\w.-]+ [\w.-]+@\S+$/;

function splitRows(lines: SourceLine[], delimiter: string): TableRow[] {
  const tableText = lines.map(({ text }) => text).join('\n');
  const { data, errors } = Papa.parse<string[]>(tableText, { delimiter, newline: '\n' });
  // An unpaired quote would swallow the rows after it, so each line is then split on its own.
  if (errors.length > 0) return lines.map((line) => ({ cells: splitRow(line.text, delimiter), lines: [line] }));

  let lineIndex = 0;
  return data.map((cells) => {
    const start = lineIndex;
    lineIndex += cells.join('').split('\n').length;
    return { cells, lines: lines.slice(start, lineIndex) };
  });
}

function getCell(cells: string[], roles: ColumnRole[], role: ColumnRole): string {
  const cell = cells[roles.indexOf(role)];
  return cell ? normalizeName(cell).replace(/^"([^"]*)"?$/, '$1') : '';
}

/** "Name" holds the whole name in some exports and one part of it in others, so parts that it contains are skipped. */
function joinNameCells(cells: string[], roles: ColumnRole[]): string {
  const fullName = ` ${getCell(cells, roles, 'fullName').replaceAll(',', '')} `;
  return NAME_ROLES.map((role) => ({ role, cell: getCell(cells, roles, role) }))
    .filter(({ role, cell }) => /\p{L}/u.test(cell) && (role === 'fullName' || !fullName.includes(` ${cell} `)))
    .map(({ cell }) => cell)
    .join(' ');
}

function readContactCell(cell: string, role: ColumnRole, isMobile: boolean, region: Region): RawContact[] {
  const value = cell.trim();
  if (role === 'email' && EMAIL_WITH_SPACE.test(value)) return [{ field: 'email', value, isMobile }];
  const { tokens, trailingText } = tokenizeLine(value, region);
  if (tokens.length > 0) return tokens.map((token) => ({ field: token.field, value: token.value, isMobile }));
  if (role === 'contact' && ROW_NUMBER.test(value)) return [];
  if (role !== 'email') return /[1-9]/.test(trailingText) ? [{ field: 'phone', value, isMobile }] : [];
  const isPlaceholder = !/[.@]\p{L}/u.test(value) || FILLER_TERMS.has(normalizeTerm(value));
  return isPlaceholder ? [] : [{ field: 'email', value, isMobile }];
}

/** Reads the columns without a recognized header, where only a cell that is a whole valid contact counts. */
function readUnlabelledContacts(cells: string[], roles: ColumnRole[], region: Region): RawContact[] {
  return cells.flatMap((value, index): RawContact[] => {
    if (roles[index] !== 'other' || !CONTACT_DATA.test(value)) return [];
    if (normalizeEmail(value)) return [{ field: 'email', value, isMobile: false }];
    const hasPhoneColumn = roles.includes('phone') || roles.includes('mobile');
    const isPhone = !hasPhoneColumn && tokenizeLine(value, region).tokens.length > 0 && normalizePhone(value, region);
    return isPhone ? [{ field: 'phone', value, isMobile: false }] : [];
  });
}

function readContacts(cells: string[], roles: ColumnRole[], region: Region): RawContact[] {
  const countryCode = /^\+?(\d{1,3})$/.exec(getCell(cells, roles, 'countryCode'))?.[1];
  const contacts = roles.flatMap((role, index) => {
    const cell = cells[index];
    if (!cell || !CONTACT_ROLES.includes(role)) return [];
    const label = roles[index - 1] === 'contactLabel' ? (cells[index - 1] ?? '') : '';
    if (/fax/i.test(label)) return [];
    return readContactCell(cell, role, role === 'mobile' || hasMobileLabel(label), region);
  });
  return [...contacts, ...readUnlabelledContacts(cells, roles, region)].map((contact) =>
    countryCode && contact.field === 'phone' && !contact.value.includes('+')
      ? { ...contact, value: `+${countryCode} ${contact.value}` }
      : contact,
  );
}

/** Tells whether the row fits the header; a line typed below a table, or shifted by an unquoted comma, does not. */
function matchesHeader(cells: string[], roles: ColumnRole[]): boolean {
  const hasExtraCells = cells.slice(roles.length).some((cell) => cell.trim() !== '');
  const hasContactInName = NAME_ROLES.some((role) => CONTACT_DATA.test(cells[roles.indexOf(role)] ?? ''));
  return roles.some((role) => NAME_ROLES.includes(role)) && cells.length > 1 && !hasExtraCells && !hasContactInName;
}

/** Returns the first column index of each list, since a sheet can hold several side by side: Name, Phone, Name, Phone. */
function findListStarts(roles: ColumnRole[]): number[] {
  const firstRole = roles.find((role) => NAME_ROLES.includes(role) || CONTACT_ROLES.includes(role));
  const starts = roles.flatMap((role, index) => (role === firstRole ? [index] : []));
  const areListsComplete = starts.every((start, index) => {
    const listRoles = roles.slice(start, starts[index + 1]);
    return [NAME_ROLES, CONTACT_ROLES].every((required) => listRoles.some((role) => required.includes(role)));
  });
  return areListsComplete ? [0, ...starts.slice(1)] : [0];
}

function readPerson(cells: string[], roles: ColumnRole[], region: Region): Pick<RawEntry, 'name' | 'contacts'> {
  const name = joinNameCells(cells, roles) || getCell(cells, roles, 'nickname');
  return { name, contacts: readContacts(cells, roles, region) };
}

/** Reads the rows below a column header. */
export function readTable(lines: SourceLine[], { delimiter, roles }: TableHeader, region: Region): RawEntry[] {
  const listStarts = findListStarts(roles);
  return splitRows(lines, delimiter).flatMap(({ cells, lines: rowLines }): RawEntry[] => {
    const contentLines = rowLines.filter(hasContent);
    const [firstLine] = contentLines;
    if (!firstLine) return [];
    if (!matchesHeader(cells, roles)) return contentLines.flatMap((line) => readLine(line, region));

    const text = contentLines.map((line) => line.text.trim()).join('\n');
    const { lineNumber } = firstLine;
    if (listStarts.length === 1) return [{ text, lineNumber, ...readPerson(cells, roles, region) }];
    return listStarts.flatMap((start, index) => {
      const listCells = cells.slice(start, listStarts[index + 1]);
      const person = readPerson(listCells, roles.slice(start, listStarts[index + 1]), region);
      const isEmpty = person.name === '' && person.contacts.length === 0;
      return isEmpty ? [] : [{ text: listCells.join(delimiter).trim(), lineNumber, ...person }];
    });
  });
}
