import type { Tones } from '../../kit';

export const CREAM = '#fffaf0';
export const INK = '#35304e';
export const WALL = '#9cc5b0';
export const HIDE: Tones = ['#7f8cba', '#a9b6da', '#d8e0f4'];
export const BLUSH: Tones = ['#e08286', '#f7b0a8', '#ffdcd2'];
export const BUTTER: Tones = ['#eaa838', '#ffd666', '#fff0b4'];
export const BRASS: Tones = ['#a8702c', '#dba548', '#fbe0a0'];
export const FOAM: Tones = ['#cfe2ee', CREAM, '#ffffff'];
export const WATER: Tones = ['#3f86b8', '#6db4dc', '#d2eefa'];
export const LEAF: Tones = ['#2c6654', '#468a6c', '#a8d4b0'];
export const CORAL = '#e8705c';
