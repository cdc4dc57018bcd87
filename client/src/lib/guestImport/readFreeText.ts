import type { Region } from '@/lib/guests/phone';

import { isContactLabel } from './extractName';
import { joinBlocks } from './joinBlocks';
import { readLine } from './readLine';
import type { RawEntry, ReadResult, SourceLine } from './types';
import {
  containsTerm,
  DETAIL_LABEL_TERMS,
  FILLER_TERMS,
  FIRST_NAME_TERMS,
  FULL_NAME_TERMS,
  isNameLikeWord,
  LAST_NAME_TERMS,
  normalizeTerm,
  TITLE_TERMS,
} from './vocabulary';

const LABELLED_LINE = /^([^:]{1,30}):/;
/** A Markdown heading or code fence, or Excel's delimiter hint. */
const MARKUP_LINE = /^(?:#+ |```|sep=.?$)/i;
const UNFINISHED_ADDRESS = /(?:>[,;]|^(?:to|cc|bcc):)\s*[^\s<>@][^<>@]*$/i;
const OPEN_QUOTED_CELL = /(?:^|[\t,;])"[^"\t]+$/;
const QUOTED_CELL_END = /^[^"\t]+"(?:[\t,;]|$)/;
const MAX_CELL_LINE_COUNT = 6;
const CITY_LINE = /^[\p{L} .'-]{2,40}, [A-Z]{2} \d{5}(?:-\d{4})?$/u;
const STREET_LINE = /^\d{1,5}[a-z]? [^@\d]{3,40}\d{0,4}[a-z]?$/i;
const HEADER_DELIMITER = /[\t;|]|,(?=.*,)/;

export function hasContent({ text }: SourceLine): boolean {
  return /[\p{L}\d]/u.test(text);
}

function getLabelTerm(text: string): string {
  return normalizeTerm(LABELLED_LINE.exec(text.trimStart())?.[1] ?? '');
}

/** Rewrites "First name: Ann" followed by "Last name: Lee" as one line. */
function joinLabelledNames(lines: SourceLine[]): SourceLine[] {
  const joinedLines: SourceLine[] = [];
  for (const line of lines) {
    const term = getLabelTerm(line.text);
    const value = line.text.slice(line.text.indexOf(':') + 1);
    const previousLine = joinedLines.at(-1);
    if (LAST_NAME_TERMS.has(term) && previousLine) previousLine.text += ` ${value}`;
    else joinedLines.push({ ...line, text: FIRST_NAME_TERMS.has(term) ? value : line.text });
  }
  return joinedLines;
}

/** Joins the lines of a spreadsheet row that has a line break inside a quoted cell. */
function joinQuotedCells(lines: SourceLine[]): SourceLine[] {
  const joinedLines: SourceLine[] = [];
  let joinedUntilIndex = -1;
  lines.forEach((line, index) => {
    const previousLine = joinedLines.at(-1);
    if (previousLine && index <= joinedUntilIndex) previousLine.text += ` ${line.text}`;
    else joinedLines.push({ ...line });
    if (!OPEN_QUOTED_CELL.test(line.text)) return;
    const nextLines = lines.slice(index + 1, index + MAX_CELL_LINE_COUNT);
    const closingIndex = nextLines.findIndex(({ text }) => text.includes('"'));
    if (QUOTED_CELL_END.test(nextLines[closingIndex]?.text ?? '')) joinedUntilIndex = index + 1 + closingIndex;
  });
  return joinedLines;
}

/** Joins the lines of an address list that a mail client wrapped inside a person's name or before their address. */
function unwrapAddressLines(lines: SourceLine[]): SourceLine[] {
  const joinedLines: SourceLine[] = [];
  lines.forEach((line, index) => {
    const isWrapped = UNFINISHED_ADDRESS.test(lines[index - 1]?.text ?? '') && line.text.includes('<');
    const previousLine = joinedLines.at(-1);
    if (previousLine && (isWrapped || line.text.trimStart().startsWith('<'))) previousLine.text += ` ${line.text}`;
    else joinedLines.push({ ...line });
  });
  return joinedLines;
}

function isHeaderWord(word: string): boolean {
  return [FULL_NAME_TERMS, FIRST_NAME_TERMS, LAST_NAME_TERMS].some((terms) => terms.has(word)) || isContactLabel(word);
}

/** Recognizes a header in an unknown language: a row of words above a row that has contacts in the same columns. */
function isHeaderRow(entry: RawEntry, nextEntry: RawEntry): boolean {
  const delimiter = HEADER_DELIMITER.exec(entry.text)?.[0];
  if (!delimiter || nextEntry.contacts.length === 0 || /\d/.test(entry.text)) return false;
  const terms = entry.text.split(delimiter).map(normalizeTerm);
  const isFilled = terms.every((term) => term !== '' && !containsTerm(term, FILLER_TERMS) && !FILLER_TERMS.has(term));
  const contactColumnIndex = nextEntry.text.split(delimiter).findIndex((cell) => /@|\d{3}/.test(cell));
  return isFilled && contactColumnIndex >= 0 && contactColumnIndex < terms.length;
}

function isHeading(entry: RawEntry, nextEntry: RawEntry | undefined, isFirstEntry: boolean): boolean {
  if (entry.contacts.length > 0 || isNameLikeWord(entry.text)) return false;
  const term = normalizeTerm(entry.text);
  if (term.length > 1 && (isHeaderWord(term) || term.split(' ').every(isHeaderWord))) return true;
  if (MARKUP_LINE.test(entry.text)) return true;
  if (!nextEntry?.name) return false;
  return (
    entry.text.endsWith(':') || (isFirstEntry && (containsTerm(term, TITLE_TERMS) || isHeaderRow(entry, nextEntry)))
  );
}

/** Tells whether the line is a labelled detail ("Notes: …") or a part of a postal address. */
function isDetailLine(line: SourceLine, nextLine: SourceLine | undefined): boolean {
  const text = line.text.trim();
  if (CITY_LINE.test(text) || (STREET_LINE.test(text) && CITY_LINE.test(nextLine?.text.trim() ?? ''))) return true;
  return DETAIL_LABEL_TERMS.has(getLabelTerm(text)) && !text.includes('@');
}

/** Reads text that has no column header: one or several people a line, or one person over several lines. */
export function readFreeText(lines: SourceLine[], region: Region): ReadResult {
  const ignoredLines: SourceLine[] = [];
  const joinedLines = joinLabelledNames(unwrapAddressLines(joinQuotedCells(lines.filter(hasContent))));
  const lineEntries = joinedLines.flatMap((line, index) => {
    if (!isDetailLine(line, joinedLines[index + 1])) return readLine(line, region);
    ignoredLines.push(line);
    return [];
  });

  const entries: RawEntry[] = [];
  lineEntries.forEach((entry, index) => {
    const { text, lineNumber } = entry;
    if (isHeading(entry, lineEntries[index + 1], entries.length === 0)) ignoredLines.push({ text, lineNumber });
    else entries.push(entry);
  });
  return { entries: joinBlocks(entries), ignoredLines };
}
