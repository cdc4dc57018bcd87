import { type Tones } from '../../kit';

export const CREAM = '#fff0d0';
export const GOLD = '#f2b544';
export const MAGENTA = '#d62f6c';
export const TEAL = '#12837f';
export const PLUM = '#3a1038';
export const ORANGE: Tones = ['#c2410f', '#f07818', '#ffab38'];
export const YELLOW: Tones = ['#dd8a12', '#f9bc28', '#ffe27a'];
export const LEAF: Tones = ['#1b5c45', '#36875a', '#a9cf7e'];
export const CLAY: Tones = ['#8a2c1e', '#c9532a', '#ef8c48'];
export const PEACOCK: Tones = ['#0b4f58', '#14807f', '#54bba8'];
