export const colors = {
  canvas: '#121110',
  card: '#1B1918',
  field: '#252220',
  border: '#322E2B',
  control: '#3D3835',
  controlBorder: '#7A726B',

  text: '#F7F1E8',
  textSecondary: '#ABA198',
  textOnWash: 'rgba(247, 241, 232, 0.78)',
  textOnLight: '#121110',
  accent: '#FFB23E',
  danger: '#FF7A7A',
  link: '#8FB4FF',

  yes: '#3DD6A0',
  maybe: '#FFC65C',
  no: '#FF7A7A',
  waiting: '#8FB4FF',
  unopened: '#8A817A',

  notePaper: '#FBF1DC',
  noteInk: '#3B2A1E',
  printPaper: '#FFFDF8',

  tileFill: 'rgba(255, 255, 255, 0.07)',
  washFill: 'rgba(255, 255, 255, 0.1)',
  washBorder: 'rgba(255, 255, 255, 0.18)',
  artworkFill: 'rgba(18, 17, 16, 0.88)',
  glassFill: 'rgba(38, 35, 33, 0.92)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  canvasTransparent: 'rgba(18, 17, 16, 0)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const primaryGradient = ['#FFB23E', '#FF5C7A'] as const;

export const brandPalette = ['#FFB23E', '#FF875C', '#FF5C7A', '#3DD6A0', '#8FB4FF'] as const;

export const avatarColors = [
  '#FFCF8B',
  '#F4B6D2',
  '#B9A5F0',
  '#9FD4B0',
  '#A8C3F5',
  '#F7A399',
  '#7FD6D6',
  '#D3E08A',
  '#E2A6F0',
  '#FFAE73',
  '#E6D9C3',
] as const;

export const tones = {
  yes: { foreground: colors.yes, background: '#182D24' },
  maybe: { foreground: colors.maybe, background: '#332A1B' },
  no: { foreground: colors.no, background: '#33201F' },
  waiting: { foreground: colors.waiting, background: '#232832' },
  neutral: { foreground: colors.textSecondary, background: colors.field },
  light: { foreground: colors.textOnLight, background: colors.text },
  artwork: { foreground: colors.text, background: colors.artworkFill },
} as const;

export type Tone = keyof typeof tones;

/** Values for the `boxShadow` style. */
export const shadows = {
  low: '0 4px 12px rgba(0, 0, 0, 0.3)',
  high: '0 16px 36px rgba(0, 0, 0, 0.45)',
} as const;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** True when the mean channel of a `#RRGGBB` colour is above mid-grey. */
export function isLightColor(hexColor: string): boolean {
  return parseChannels(hexColor).reduce((sum, channel) => sum + channel) / 3 > 128;
}

/** Interpolates between two `#RRGGBB` colours. `ratio` is clamped to [0, 1]. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const endWeight = Math.min(1, Math.max(0, ratio));
  const endChannels = parseChannels(endColor);
  const channels = parseChannels(startColor).map((start, index) =>
    Math.round(start + ((endChannels[index] ?? start) - start) * endWeight),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}
