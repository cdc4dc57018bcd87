import { type Tones } from '../../kit';

export const CELLAR = '#10343c';
export const NIGHT = '#281850';
export const INK = '#10142c';
export const BONE = '#fbf0d4';
export const VAPOR: Tones = ['#8cc85c', '#bce078', '#e4f4b0'];
export const BREW: Tones = ['#4c9c34', '#94d838', '#e0fc8c'];
export const POT: Tones = ['#1c1430', '#382858', '#7c68b0'];
export const WOOD: Tones = ['#5c2c2c', '#944c34', '#d08850'];
export const PINK: Tones = ['#b02c68', '#ec5c94', '#fcb0c4'];
export const VIOLET: Tones = ['#582c90', '#8858c8', '#c4a0f0'];
export const TOAD: Tones = ['#3c7038', '#6ca444', '#c8dc78'];
