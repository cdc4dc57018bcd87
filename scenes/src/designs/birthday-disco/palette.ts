import type { Tones } from '../../kit';

export const NIGHT = '#1f1240';
export const INK = '#120a28';
export const CREAM = '#fff1dc';
export const PINK: Tones = ['#c2286e', '#f5559a', '#ffb3d0'];
export const ORANGE: Tones = ['#c8431e', '#f97a32', '#ffb470'];
export const GOLD: Tones = ['#d98e1c', '#fcc43c', '#ffe9a0'];
export const AQUA: Tones = ['#0f6a74', '#1fa9a4', '#9ce8d8'];
export const VIOLET: Tones = ['#3a1f70', '#6a3cb4', '#a888e8'];
/** Mirror tiles, from shade to highlight. */
export const MIRROR = ['#4a3a94', '#7462c0', '#9f94dc', '#c8c4f0', '#e8e6fb', '#ffffff'];
