import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const ICON_NAMES = [
  'arrow-down',
  'calendar',
  'calendar-plus',
  'check',
  'chevron-left',
  'chevron-right',
  'circle-alert',
  'circle-question-mark',
  'link',
  'map-pin',
  'minus',
  'pen-line',
  'plus',
  'x',
];

const require = createRequire(import.meta.url);

async function createSymbol(name: string): Promise<string> {
  const svg = await readFile(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
  const shapes = svg.match(/<(?:path|circle|rect|line|polyline)\s[^>]*>/g) ?? [];
  return `<symbol id="icon-${name}" viewBox="0 0 24 24">${shapes.join('')}</symbol>`;
}

/** The page inlines these symbols: as CSS masks, the icons took a third of the rendering time before first paint. */
export async function buildIconSymbols(): Promise<string> {
  return (await Promise.all(ICON_NAMES.map(createSymbol))).join('');
}
