import type { Region } from '@/lib/guests/phone';

import { extractName, hasMobileLabel } from './extractName';
import { tokenizeLine, type ContactToken } from './tokenizeLine';
import type { RawContact, RawEntry, SourceLine } from './types';

const LIST_MARKER =
  /^[^\p{L}\d+("“'‘<[]*(?:(?:\[[ xX✓]?\]|(?:\d\u20e3)+|\(?\d{1,4}(?:[.):,;\t-]| )[ \t.)-]*(?=[\p{L}"“])(?![Ol]\d|\S*@)|\d{1,3}[.)\t]\s|\d{1,4}\t|(?:[a-z]|[ivx]{2,4})[.)] |[A-Z]\) |o\t|\+ (?=\p{L}))\s*){0,2}/u;
/** A header in another language counts only before a display name, since "An" is also a first name. */
const ADDRESS_HEADER =
  /^[> *]*(?:(?:to|cc|bcc|cci|cco|from|reply-to) ?:|(?:an|von|kopie|à|a|de|para|aan|van) ?:(?=\s*[^\s<@][^<@]*<))\s*/i;
/** WhatsApp's time and sender, as iOS and Android write them. */
const CHAT_PREFIX = /^(?:\[[\d/.:, apm-]{8,30}\]|[\d/.]{6,10},? \d\d?:\d\d(?: [ap]m)? -) [^:]{1,60}: /i;
const ANGLE_BRACKET_OPENING = /<\s*(?:mailto:)?$/i;
const PERSON_SEPARATOR = /[;,]| and /;
const CAPITALIZED_FULL_NAME = /^\p{Lu}\S* \p{L}\D*$/u;
const LOWER_CASE_START = /^\p{Ll}/u;
/** Up to this many phones or emails after a name belong to that person; more are a list of other people's. */
const MAX_CONTACTS_PER_FIELD = 3;

interface NamedToken extends ContactToken {
  name: string;
}

interface PersonTokens {
  name: string;
  tokens: ContactToken[];
}

function isBracketed(token: ContactToken): boolean {
  return token.field === 'email' && ANGLE_BRACKET_OPENING.test(token.precedingText);
}

/** Mail clients write an address twice: as the display name or link text, and as the target. */
function repeatsPreviousToken(token: NamedToken, previousToken: ContactToken | undefined): boolean {
  if (token.name !== '' || token.field !== previousToken?.field) return false;
  const normalizeValue = (value: string): string => value.replaceAll("'", '').toLowerCase();
  return normalizeValue(token.value) === normalizeValue(previousToken.value);
}

/** Tells whether `token` is another person's, although no name precedes it. */
function startsUnnamedPerson(person: PersonTokens, token: ContactToken): boolean {
  const siblings = person.tokens.filter(({ field }) => field === token.field);
  if (siblings.length === 0) return false;
  return person.name === '' || siblings.length >= MAX_CONTACTS_PER_FIELD || siblings.some(isBracketed);
}

/** Tells whether the text before `token` is a remark about `person` ("vegan"), not the next person's name. */
function isRemark(person: PersonTokens, token: NamedToken, isSpreadsheetRow: boolean): boolean {
  if (person.name === '' || isBracketed(token) || person.tokens.some(({ field }) => field === token.field))
    return false;
  return isSpreadsheetRow || (LOWER_CASE_START.test(token.name) && !LOWER_CASE_START.test(person.name));
}

/** Returns the names in "Bo Ruiz; Cy Park <cy@example.com>", or none when the parts are cells of one person. */
function splitListedNames(precedingText: string, separator: string, hasSeveralPeople: boolean): string[] {
  const parts = precedingText.split(separator).filter(Boolean);
  if (parts.length < 2 || (separator !== ';' && precedingText.includes('"'))) return [];
  const partNames = parts.map(extractName);
  const names = partNames.filter((name) => name !== '');
  const endsWithName = partNames.at(-1) !== '' && !precedingText.endsWith(separator);
  const areFullNames = names.every((name) => CAPITALIZED_FULL_NAME.test(name));
  return (separator === ';' && endsWithName) || (hasSeveralPeople && areFullNames) ? names : [];
}

/** Gives an entry of its own to each person who is listed without a contact before another person. */
function separateListedNames(people: PersonTokens[], content: string): PersonTokens[] {
  const separator = content.includes(';') ? ';' : ', ';
  const hasSeveralPeople = people.length > 1;
  if (separator !== ';' && !hasSeveralPeople) return people;
  return people.flatMap((person) => {
    const precedingText = person.tokens[0]?.precedingText ?? '';
    const names = splitListedNames(precedingText, separator, hasSeveralPeople);
    if (names.length < 2) return [person];
    return names.map((name, index) => ({ name, tokens: index === names.length - 1 ? person.tokens : [] }));
  });
}

function groupByPrecedingName(tokens: NamedToken[], isSpreadsheetRow: boolean): PersonTokens[] {
  const people: PersonTokens[] = [];
  for (const token of tokens) {
    const person = people.at(-1);
    if (repeatsPreviousToken(token, person?.tokens.at(-1))) continue;
    const isSamePerson =
      person && (token.name === '' ? !startsUnnamedPerson(person, token) : isRemark(person, token, isSpreadsheetRow));
    if (isSamePerson) person.tokens.push(token);
    else people.push({ name: token.name, tokens: [token] });
  }
  return people;
}

function groupByFollowingName(tokens: NamedToken[], trailingName: string): PersonTokens[] {
  const followingNames = [...tokens.slice(1).map(({ name }) => name), trailingName];
  const reversedTokens = tokens.map((token, index) => ({ ...token, name: followingNames[index] ?? '' })).reverse();
  return groupByPrecedingName(reversedTokens, false)
    .map((person) => ({ ...person, tokens: person.tokens.reverse() }))
    .reverse();
}

/** Tells whether the text after the last contact is one more person, not another column of the same person. */
function isTrailingPerson(people: PersonTokens[], trailingText: string, trailingName: string): boolean {
  const separator = PERSON_SEPARATOR.exec(trailingText)?.[0];
  const [firstToken] = people.at(-1)?.tokens ?? [];
  if (!separator || !firstToken || trailingName === '' || LOWER_CASE_START.test(trailingName)) return false;
  if (/^\s*\(/.test(trailingText)) return false;
  return people.length > 1 || isBracketed(firstToken) || !firstToken.precedingText.includes(separator);
}

function groupTokens(tokens: NamedToken[], trailingText: string, content: string): PersonTokens[] {
  const isSpreadsheetRow = content.includes('\t');
  const trailingName = extractName(trailingText);
  const startsWithContact = tokens[0]?.name === '' && !tokens.slice(1).some(isBracketed);
  const [firstToken, secondToken] = tokens;
  if (startsWithContact && tokens.length === 2 && secondToken?.name && firstToken?.field !== secondToken.field) {
    const isNameBetweenContacts = trailingName === '' || isSpreadsheetRow;
    if (isNameBetweenContacts) return [{ name: secondToken.name, tokens }];
  }
  if (startsWithContact && trailingName !== '') return groupByFollowingName(tokens, trailingName);

  const groups = groupByPrecedingName(tokens, isSpreadsheetRow);
  if (isSpreadsheetRow) return groups;
  const people = separateListedNames(groups, content);
  if (!isTrailingPerson(people, trailingText, trailingName)) return people;
  return [...people, { name: trailingName, tokens: [] }];
}

function createRawContacts(tokens: ContactToken[], trailingText: string): RawContact[] {
  const hasSeveralPhones = tokens.filter(({ field }) => field === 'phone').length > 1;
  if (!hasSeveralPhones) return tokens.map(({ field, value }) => ({ field, value, isMobile: false }));
  const areLabelsAfterNumbers = /^\s*\(/.test(trailingText) || /^\s*\(.*\)/.test(tokens[1]?.precedingText ?? '');
  return tokens.map(({ field, value, precedingText }, index) => {
    const label = areLabelsAfterNumbers ? (tokens[index + 1]?.precedingText ?? trailingText) : precedingText;
    return { field, value, isMobile: hasMobileLabel(label) };
  });
}

/** Reads the people on one line of free-form text. A line without a phone or an email gives one entry. */
export function readLine({ text, lineNumber }: SourceLine, region: Region): RawEntry[] {
  const content = text.trim().replace(CHAT_PREFIX, '').replace(ADDRESS_HEADER, '').replace(LIST_MARKER, '');
  const { tokens, trailingText } = tokenizeLine(content, region);
  if (tokens.length === 0) return [{ text: text.trim(), lineNumber, name: extractName(trailingText), contacts: [] }];

  const namedTokens = tokens.map(({ field, value, precedingText }) => ({
    field,
    value,
    precedingText,
    name: extractName(precedingText),
  }));
  const people = groupTokens(namedTokens, trailingText, content);
  return people.map(({ name, tokens: personTokens }) => ({
    text:
      people.length === 1
        ? text.trim()
        : [name.replaceAll('\t', ' '), ...personTokens.map(({ value }) => value)].join(' ').trim(),
    lineNumber,
    name,
    contacts: createRawContacts(personTokens, trailingText),
  }));
}
