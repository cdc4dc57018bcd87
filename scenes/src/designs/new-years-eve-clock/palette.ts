import { type Tones } from '../../kit';

export const MIDNIGHT = '#141c4c';
export const INK = '#10122c';
export const CREAM = '#fff4d8';
export const GOLD: Tones = ['#c0802c', '#f0bc4c', '#fde8a0'];
export const STONE: Tones = ['#a8546c', '#dc8884', '#f8bca0'];
export const COPPER: Tones = ['#1c6878', '#38a0a0', '#9ce0cc'];
export const PINK = '#f878a4';
export const AQUA = '#74dcd8';
export const VIOLET = '#b49cf8';

/** Loop frame at which the minute hand reaches twelve. */
export const STRIKE_FRAME = 66;
