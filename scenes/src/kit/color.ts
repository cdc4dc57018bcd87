export type Tones = [dark: string, base: string, light: string];
export type Rgb = [red: number, green: number, blue: number];

/** Returns channels from 0 to 255. */
export function parseColor(color: string): Rgb {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new TypeError(`color=${color} does not match #rrggbb`);
  const parseChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export const formatColor = (channels: number[]): string =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;

/** Returns `from` at `ratio` 0 and `to` at `ratio` 1. */
export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseColor(to);
  return formatColor(parseColor(from).map((channel, index) => channel + (target[index] - channel) * ratio));
}
