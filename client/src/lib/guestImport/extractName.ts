import { normalizeName } from '@/lib/guests/normalizeText';

import {
  containsTerm,
  FILLER_TERMS,
  FULL_NAME_TERMS,
  GENERIC_CONTACT_TERMS,
  isCategory,
  isContactLabelWord,
  isNameLikeWord,
  MOBILE_TERMS,
  normalizeTerm,
  QUALIFIER_TERMS,
} from './vocabulary';

const LETTER = /\p{L}/u;
/** A comma followed by a space is left alone, since "Lee, Ann" is one name. */
const CELL_SEPARATOR = /[\t;|]|,(?! )|(?<="), |, (?=")| -+>? /;
/** The usual case, which needs none of the slower patterns below. */
const PLAIN_NAME = /^[ ,:-]*(?!and |or )(\p{L}(?:[\p{L} ’'-]*\p{L})?)[ ,:<-]*$/u;
/** Ordinary words between separators, with nothing to strip unless one of them is a label or a filler. */
const PLAIN_CELLS = /^[ \t,;:-]*("?)(\p{L}+(?:[ \t’'-]\p{L}+)*)\1[ \t,;:<-]*$/u;
const LEADING_PUNCTUATION = /^(?:[^\p{L}\d"“'‘]|\p{Extended_Pictographic})+|^(?:and|or) /u;
const TRAILING_PUNCTUATION = /(?<![^\p{L}\p{M}\d.)"”'’])[^\p{L}\p{M}\d.)"”'’]+$| ?\.{2,}$/u;
const ENCLOSING_QUOTES = /^["“'‘]+([^]*?)["”'’]+$/;
const LINK_SCHEME = /\b(?:mailto|tel|sms):\/*$/i;
const STREET_ADDRESS_OR_PARTY_SIZE = /(?<=\p{L}\.?"?)(?:[,;\t|] ?"?\d+[a-z]? \p{L}.*| \+ ?\d(?=\W*$))/u;
const POSSESSIVE_LABEL = /['’]s (?:number|phone|cell|mobile|e-?mail)(?: number| address)?(?: is)?[ :-]*$/i;
const NAME_LIKE_LABEL = /\b(?:Handy|Mob|Cep)\.? ?: *$/;
const LABEL_BEFORE_COLON = /^([^:]{1,30}):\s*(?=\S)/;
const PARENTHESIZED_SUFFIX = /\s?[([]([^()[\]]{1,20})[)\]]$/;
/** Longer text is reported as a name that is too long; the patterns above are not linear in its length. */
const MAX_ANALYZED_LENGTH = 1000;
const MOBILE_INITIAL = /\([cm]\)|(?:^|[\s,;|])[cm]: *$/i;
const INITIAL_LABELS = new Set(['m', 'c', 'h', 'w', 't', 'p', 'e']);
const RESERVED_TERMS = new Set([...QUALIFIER_TERMS, ...GENERIC_CONTACT_TERMS, ...FILLER_TERMS, ...INITIAL_LABELS]);

/** Tells whether `text` only says what kind of contact follows: "Mobile", "Home phone", "E-mail address". */
export function isContactLabel(text: string): boolean {
  if (isNameLikeWord(text.replace(/^, /, ''))) return false;
  const term = normalizeTerm(text);
  if (GENERIC_CONTACT_TERMS.has(term) || INITIAL_LABELS.has(term)) return true;
  return term !== '' && term.split(' ').every((word) => isContactLabelWord(word) || QUALIFIER_TERMS.has(word));
}

export function hasMobileLabel(text: string): boolean {
  return MOBILE_INITIAL.test(text) || (text.length > 2 && containsTerm(normalizeTerm(text), MOBILE_TERMS));
}

function isReservedWord(word: string): boolean {
  return isContactLabelWord(word) || RESERVED_TERMS.has(word);
}

function trimPunctuation(text: string): string {
  const plainName = PLAIN_NAME.exec(text)?.[1];
  if (plainName) return plainName;
  const trimmed = text.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, '');
  const unquoted = trimmed.replace(ENCLOSING_QUOTES, '$1').replace(/""|\\"/g, '"');
  const hasUnpairedQuote = unquoted.split('"').length % 2 === 0;
  const balanced = hasUnpairedQuote ? unquoted.replace(/^"|"$/, '') : unquoted;
  const name = balanced.includes('(') ? balanced : balanced.replace(/\)$/, '');
  return name === text ? name : trimPunctuation(name);
}

/** Removes "(mobile)", ", home" or "Phone:" from the end of a name. A bare "Home" stays, since it can be a surname. */
function stripTrailingLabel(name: string): string {
  const parenthesized = PARENTHESIZED_SUFFIX.exec(name);
  if (parenthesized?.[1] && isContactLabel(parenthesized[1])) return name.slice(0, parenthesized.index);

  const commaIndex = name.lastIndexOf(', ');
  if (commaIndex > 0 && isContactLabel(name.slice(commaIndex))) return name.slice(0, commaIndex);

  const words = name.split(' ');
  for (let index = Math.max(1, words.length - 3); index < words.length; index += 1) {
    const suffix = words.slice(index).join(' ');
    const startsWithLabel = isContactLabelWord(normalizeTerm(words[index] ?? '')) || /^\p{Ll}{2}/u.test(suffix);
    if (startsWithLabel && isContactLabel(suffix)) return words.slice(0, index).join(' ');
  }
  return name;
}

/** Removes the details from "Ann Lee, yes, 2" or "Ann Lee, Family", and keeps "Lee, Ann" and "Sam Lee, Jr.". */
function stripDetails(cell: string): string {
  const [name = '', ...parts] = cell.split(', ');
  if (!name.includes(' ')) return cell;
  return [name, ...parts.filter((part) => LETTER.test(part) && !isCategory(part))].join(', ');
}

function stripLeadingLabel(cell: string): string {
  const label = LABEL_BEFORE_COLON.exec(cell);
  return label?.[1] && FULL_NAME_TERMS.has(normalizeTerm(label[1])) ? cell.slice(label[0].length) : cell;
}

function isNamePart(cell: string): boolean {
  return LETTER.test(cell) && (isNameLikeWord(cell) || !FILLER_TERMS.has(normalizeTerm(cell)));
}

/**
 * Returns the name in the text beside a contact, without separators, quotes and labels; '' when there is none.
 * Several cells stay separated by tabs, for `selectNameCells`.
 */
export function extractName(text: string): string {
  if (!LETTER.test(text)) return '';
  if (text.length > MAX_ANALYZED_LENGTH) return normalizeName(text);
  const plainCells = PLAIN_CELLS.exec(text)?.[2];
  if (plainCells && !normalizeTerm(plainCells.replaceAll('\t', ' ')).split(' ').some(isReservedWord)) return plainCells;

  const cells = text
    .replace(LINK_SCHEME, '')
    .replace(STREET_ADDRESS_OR_PARTY_SIZE, '')
    .replace(POSSESSIVE_LABEL, '')
    .replace(NAME_LIKE_LABEL, '')
    .split(CELL_SEPARATOR)
    .map((cell) => stripDetails(trimPunctuation(stripLeadingLabel(cell).replace(/ +/g, ' '))))
    .filter(isNamePart);
  const nameCells = cells.filter((cell, index) => {
    const isMiddleInitial = cell.length <= 2 && index > 0 && index < cells.length - 1;
    return isMiddleInitial || !isContactLabel(cell);
  });
  return trimPunctuation(stripTrailingLabel(nameCells.join('\t')));
}
