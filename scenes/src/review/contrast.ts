import type { Occasion } from '../catalogTypes';
import { mixColors, parseColor } from '../kit/color';

export const MIN_CONTRAST = 4.5;

/** The app's secondary text on a wash. */
const WASH_TEXT = { color: '#f7f1e8', opacity: 0.78 };

/** WCAG 2 relative luminance of channels from 0 to 255. */
export function getLuminance(channels: ArrayLike<number>): number {
  const linearize = (value: number): number => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  return (
    0.2126 * linearize(channels[0] / 255) +
    0.7152 * linearize(channels[1] / 255) +
    0.0722 * linearize(channels[2] / 255)
  );
}

export const getLuminanceRatio = (first: number, second: number): number =>
  (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);

export const getContrast = (first: string, second: string): number =>
  getLuminanceRatio(getLuminance(parseColor(first)), getLuminance(parseColor(second)));

export function findContrastFailures(label: string, color: string, background: string): string[] {
  const contrast = getContrast(color, background);
  return contrast < MIN_CONTRAST
    ? [`${label} has contrast ${contrast.toFixed(2)} on ${background}; the minimum is ${MIN_CONTRAST}`]
    : [];
}

export const findWashFailures = ({ wash, accent }: Pick<Occasion, 'wash' | 'accent'>): string[] =>
  wash.flatMap((background) => [
    ...findContrastFailures(`accent=${accent}`, accent, background),
    ...findContrastFailures('wash text', mixColors(background, WASH_TEXT.color, WASH_TEXT.opacity), background),
  ]);
