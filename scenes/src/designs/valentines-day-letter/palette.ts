import type { Tones } from '../../kit';

/** Loop frame at which the snail's valentine lands in the bouquet. */
export const DELIVERY_FRAME = 110;

export const PAPER = '#fff8ec';
export const INK = '#4c1c30';
export const RED: Tones = ['#a81c38', '#e0384c', '#f8887c'];
export const PINK: Tones = ['#dc6084', '#f898ac', '#fdd8d8'];
export const APRICOT: Tones = ['#e08040', '#f8b468', '#fee4b0'];
export const WHITE: Tones = ['#e8a8b4', '#fbe0dc', '#ffffff'];
export const LEAF: Tones = ['#1c5850', '#38846c', '#a0d0ac'];
export const MINT: Tones = ['#5ca490', '#90c8b0', '#d8f0dc'];
export const LILAC: Tones = ['#8858a8', '#b488d0', '#e0c8ec'];
