export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the message for a field whose `text` exceeds `maxLength` code points, or undefined when it fits. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(text) - maxLength;
  return excessCount > 0 ? `Shorten this by ${formatCount(excessCount, 'character')}` : undefined;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Formats "1 guest" or "1,200 guests". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Returns the first letter of the first and the last word of `name`, or "?" when it has no letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? []);
  if (letters.length === 0) return '?';
  return (letters.length === 1 ? letters : [letters[0], letters.at(-1)]).join('').toUpperCase();
}

/** Formats "a", "a and b" or "a, b and c". */
export function joinWords(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}
