import { normalizeText } from '@/lib/guests/normalizeText';
import type { Region } from '@/lib/guests/phone';

import { parseHeader, type TableHeader } from './parseHeader';
import { readFreeText } from './readFreeText';
import { readTable } from './readTable';
import { readVCard } from './readVCard';
import { selectNameCells } from './selectNameCells';
import type { RawEntry, ReadResult, SourceLine } from './types';

type Section = { lines: SourceLine[] } & (
  | { format: 'freeText' }
  | { format: 'table'; header: TableHeader; headerLine: SourceLine }
  | { format: 'vCard'; lineNumber: number }
);

const HTML_ENTITY = /&(?:lt|gt|amp|quot|nbsp);/g;
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
  '&quot;': '"',
  '&nbsp;': ' ',
};
const TOTAL_ROW = /^\W*(?:(?:grand |sub)?totals?|summe|gesamt)(?: guests)?[\W\d]*$/i;
const VCARD_BEGIN = /^\s*BEGIN:VCARD\s*$/i;
const VCARD_END = /^\s*END:VCARD\s*$/i;

/** Cuts the text at each column header and vCard, since one paste can hold several formats. */
function splitSections(lines: SourceLine[]): Section[] {
  let section: Section = { format: 'freeText', lines: [] };
  const sections: Section[] = [section];
  for (const line of lines) {
    const header: TableHeader | null = section.format === 'vCard' ? null : parseHeader(line.text);
    if (VCARD_BEGIN.test(line.text)) {
      section = { format: 'vCard', lineNumber: line.lineNumber, lines: [] };
    } else if (VCARD_END.test(line.text)) {
      section = { format: 'freeText', lines: [] };
    } else if (header) {
      section = { format: 'table', header, headerLine: line, lines: [] };
    } else {
      section.lines.push(line);
      continue;
    }
    sections.push(section);
  }
  return sections;
}

function readSection(section: Section, region: Region): ReadResult {
  switch (section.format) {
    case 'freeText':
      return readFreeText(section.lines, region);
    case 'table':
      return { entries: readTable(section.lines, section.header, region), ignoredLines: [section.headerLine] };
    case 'vCard':
      return { entries: [readVCard(section.lines, section.lineNumber)], ignoredLines: [] };
  }
}

/** Above a table, lines without any contact are its title, not people. */
function ignoreTitleLines(result: ReadResult): ReadResult {
  if (result.entries.some(({ contacts }) => contacts.some(({ value }) => value.includes('@') || value.length > 6))) {
    return result;
  }
  const titleLines = result.entries.map(({ text, lineNumber }) => ({ text, lineNumber }));
  return { entries: [], ignoredLines: [...result.ignoredLines, ...titleLines] };
}

function isTotalRow({ text }: RawEntry): boolean {
  return TOTAL_ROW.test(text);
}

/** Splits pasted text into one unvalidated entry a person. */
export function readEntries(pastedText: string, region: Region): ReadResult {
  const lines = normalizeText(pastedText)
    .replace(HTML_ENTITY, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .split('\n')
    .map((text, index) => ({ text, lineNumber: index + 1 }));
  const sections = splitSections(lines);
  const results = sections.map((section, index) => {
    const result = readSection(section, region);
    return index === 0 && sections[1]?.format === 'table' ? ignoreTitleLines(result) : result;
  });
  const entries = results.flatMap((result) => selectNameCells(result.entries));
  const totalRows = entries.filter(isTotalRow).map(({ text, lineNumber }) => ({ text, lineNumber }));
  return {
    entries: entries.filter((entry) => !isTotalRow(entry)),
    ignoredLines: [...results.flatMap(({ ignoredLines }) => ignoredLines), ...totalRows],
  };
}
