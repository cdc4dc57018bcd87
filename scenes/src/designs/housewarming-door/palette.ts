import type { Tones } from '../../kit';

export const CREAM = '#fff6e4';
export const INK = '#24303c';
export const BRICK: Tones = ['#d88870', '#eeb098', '#f8cdb8'];
export const STONE: Tones = ['#d8c4a8', CREAM, '#ffffff'];
export const DOOR: Tones = ['#14585c', '#23848a', '#6cbcb4'];
export const BRASS: Tones = ['#b87c24', '#f0bc48', '#ffeaa4'];
export const BLOSSOM: Tones = ['#b02848', '#e0506c', '#fca0a8'];
export const BLUE: Tones = ['#2c4c8c', '#5078c0', '#b0c8f0'];
export const ORANGE = '#f8922c';
