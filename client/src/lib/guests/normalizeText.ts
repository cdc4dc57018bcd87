/** Text in ASCII and in the letters of the most common scripts is already normalized. */
const NORMALIZED_TEXT = /^[\t\n -~’\u00c0-\u02af\u0400-\u0481\u0621-\u064a\u4e00-\u9fff]*$/;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Joiners (U+200C, U+200D) are kept inside Persian and Indic words and inside emoji, which need them.
const STRAY_JOINER =
  /(?<![\p{L}\p{M}\p{So}\p{Sk}])[\u200c\u200d]|[\u200c\u200d](?![\p{L}\p{So}])|[\u200c\u200d](?=[A-Za-z])/gu;
const INVISIBLE_CHARACTER = /(?![\t\n\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]|[\ufe00-\ufe0f]|\ufffc/gu;
const FULLWIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const FULLWIDTH_OFFSET = 0xfee0;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as consecutive runs from 0 to 9, so the offset in the run is the value. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Removes invisible marks, and converts line breaks, spaces, dashes, separators and digits to their ASCII forms. */
export function normalizeText(text: string): string {
  if (NORMALIZED_TEXT.test(text)) return text;
  return text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(STRAY_JOINER, '')
    .replace(FULLWIDTH_CHARACTER, (character) => String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET))
    .replace(NON_ASCII_DIGIT, convertToAsciiDigit)
    .replace(/\p{Zs}/gu, ' ')
    .replace(/[\u2010-\u2015\u2212]|(?<=\d)\u30fc(?=\d)/g, '-')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/\u061b/g, ';')
    .normalize('NFC');
}

export function normalizeName(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ').trim();
}
