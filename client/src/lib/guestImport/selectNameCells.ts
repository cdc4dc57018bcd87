import type { RawEntry } from './types';
import { isCategory } from './vocabulary';

/** A title or an initial, which belongs to the cell after it and does not count as a word of the name. */
const NAME_PREFIX = /^(?:mrs?|ms|miss|dr|prof|herr|frau|mme|sra?|[a-z])\.?$/i;
/** "12 Oak St", "Table 1" or "Jan 6", but not "Ann Lee (2 kids)". */
const NUMBERED_CELL = /^(?:\p{L}+\.? )?#?\d/u;
const TWO_FIRST_NAMES = /^\S+ (?:[&+/]|and|und|et|[ey]) \S+$/i;
/** A first column is a group, not a first name, when the full names beside it are this many times as varied. */
const MIN_NAMES_PER_GROUP = 1.5;

function isMajority<T>(items: T[], predicate: (item: T) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

function isFullName(cell = ''): boolean {
  if (!cell.includes(' ') || TWO_FIRST_NAMES.test(cell)) return false;
  return cell.split(' ').filter((word) => !NAME_PREFIX.test(word)).length > 1;
}

function splitCells(name: string): string[] {
  const cells: string[] = [];
  for (const cell of name.split('\t')) {
    cells.push(NAME_PREFIX.test(cells.at(-1) ?? '') ? `${cells.pop()} ${cell}` : cell);
  }
  const textCells = cells.filter((cell) => !NUMBERED_CELL.test(cell));
  return textCells.length > 0 ? textCells : cells;
}

function dropGroupColumn(rows: string[][]): string[][] {
  const countDistinctValues = (index: number): number => new Set(rows.map((cells) => cells[index])).size;
  const isGroupColumn =
    countDistinctValues(0) * MIN_NAMES_PER_GROUP <= countDistinctValues(1) &&
    isMajority(rows, (cells) => isFullName(cells[1]));
  return isGroupColumn ? rows.map((cells) => (cells.length > 1 ? cells.slice(1) : cells)) : rows;
}

function dropCategories(rows: string[][]): string[][] {
  const reducedRows = rows.map((cells) => ({ cells, otherCells: cells.filter((cell) => !isCategory(cell)) }));
  const hasCategoryColumn = isMajority(reducedRows, ({ cells, otherCells }) => otherCells.length < cells.length);
  // In an isolated row, "Groom" or "Cousin" after a first name is a surname.
  return reducedRows.map(({ cells, otherCells }) =>
    otherCells.length > 0 && (hasCategoryColumn || isFullName(otherCells.join(' '))) ? otherCells : cells,
  );
}

/** A name takes one cell, or two for a first and a last name; a third that only a few rows have follows a middle name. */
function countNameCells(rows: string[][]): number {
  if (isMajority(rows, (cells) => isFullName(cells[0]))) return 1;
  return isMajority(rows, (cells) => cells.length > 2) ? 2 : 3;
}

/**
 * Rows without a header can have other text columns beside the name, such as a group or a city.
 * Reduces each tab-separated name to its name cells, which are inferred from all such rows together.
 */
export function selectNameCells(entries: RawEntry[]): RawEntry[] {
  const rowEntries = entries.filter(({ name }) => name.includes('\t'));
  const rows = dropCategories(dropGroupColumn(rowEntries.map(({ name }) => splitCells(name))));
  const nameCellCount = countNameCells(rows);
  const cellsByEntry = new Map(rowEntries.map((entry, index) => [entry, rows[index]]));
  return entries.map((entry) => {
    const cells = cellsByEntry.get(entry);
    return cells ? { ...entry, name: cells.slice(0, nameCellCount).join(' ') } : entry;
  });
}
