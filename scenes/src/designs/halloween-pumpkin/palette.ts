import type { Tones } from '../../kit';

export const NIGHT = '#2a1a54';
export const INK = '#140c28';
export const MOON: Tones = ['#f4d898', '#fdeebc', '#fff8dc'];
export const BARK: Tones = [INK, '#1c1136', '#54388c'];
export const PLUM: Tones = ['#5c2468', '#8c3c8c', '#d080b8'];
export const RUST: Tones = ['#9c2c2c', '#d4502c', '#f8a860'];
export const VINE: Tones = ['#143c40', '#286458', '#74b088'];
export const GHOST_WHITE: Tones = ['#b8a0c0', '#f0e4dc', '#ffffff'];
export const SLATE: Tones = ['#2c6068', '#5c9890', '#b0d8bc'];
