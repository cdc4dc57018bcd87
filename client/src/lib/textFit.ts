import type { Size } from './layout';

export interface TextFitOptions {
  bounds: Size;
  maxFontSize: number;
  /** Line height as a multiple of the font size. */
  lineHeightRatio: number;
  /** Extra space after each character, in em. */
  letterSpacing?: number;
}

/**
 * Advance widths in em, first match first. They are upper estimates for Fraunces and for the system fonts that
 * draw other scripts, so a size can be chosen before layout and the card never shows text that then jumps.
 */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\u200d\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[ .,:;!'’|·]/, 0.27],
  [/[ijlftrI()-]/, 0.41],
  [/[mwMW@%—…жмфшщыюЖМФШЩЫЮ]/, 1.02],
  [/\p{Extended_Pictographic}/u, 1.35],
  [/[\u0b80-\u0d7f\u1000-\u11ff\u2e80-\u{10ffff}]/u, 1.05],
  [/[\p{Lu}&]/u, 0.78],
  [/[a-z]/, 0.57],
];
const DEFAULT_CHARACTER_WIDTH = 0.68;
const SIZE_STEP_RATIO = 0.96;
/** Below this share of the maximum size, breaking a long word reads better than shrinking it further. */
const WORD_BREAK_SIZE_RATIO = 0.45;

function measureText(text: string, letterSpacing: number): number {
  return Array.from(text).reduce((width, character) => {
    const characterWidth = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1];
    return width + (characterWidth ?? DEFAULT_CHARACTER_WIDTH) + letterSpacing;
  }, 0);
}

function countLines(wordWidths: number[], spaceWidth: number, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = -spaceWidth;
  for (const wordWidth of wordWidths) {
    if (usedWidth > 0 && usedWidth + spaceWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = -spaceWidth;
    }
    usedWidth += spaceWidth + wordWidth;
    // A line that breaks inside a word wastes up to one character.
    for (; usedWidth > lineWidth; usedWidth -= lineWidth - 1) lineCount += 1;
  }
  return lineCount;
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` wraps into `bounds`. */
export function fitFontSize(text: string, options: TextFitOptions): number {
  const { bounds, maxFontSize, lineHeightRatio, letterSpacing = 0 } = options;
  // Chinese and Japanese lines may break after any character.
  const words = text.match(/[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]+/g) ?? [];
  const wordWidths = words.map((word) => measureText(word, letterSpacing));
  const spaceWidth = text.includes(' ') ? measureText(' ', letterSpacing) : 0;
  const widestWordWidth = wordWidths.reduce((widest, width) => Math.max(widest, width), 0);

  for (let fontSize = maxFontSize; ; fontSize *= SIZE_STEP_RATIO) {
    const lineWidth = bounds.width / fontSize;
    if (widestWordWidth > lineWidth && fontSize > maxFontSize * WORD_BREAK_SIZE_RATIO) continue;
    const textHeight = countLines(wordWidths, spaceWidth, lineWidth) * fontSize * lineHeightRatio;
    if (Math.round(textHeight) <= bounds.height) return fontSize;
  }
}
