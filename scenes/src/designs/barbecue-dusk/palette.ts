import { type Tones } from '../../kit';

export const INK = '#12222e';
export const CREAM = '#fff0d2';
export const AMBER = '#ffc45e';
export const RED: Tones = ['#9c2a2c', '#dc4632', '#ff9466'];
export const NIGHT_LEAF: Tones = ['#0c2530', '#12343c', '#2c5c58'];
export const LEAF: Tones = ['#1d4f48', '#2f7058', '#86b27a'];
export const LIT_LEAF: Tones = ['#4c8658', '#7fab66', '#d6dc92'];
export const LUPIN: Tones = ['#6a5aa8', '#9a84cc', '#d6c2ec'];
export const PINK: Tones = ['#c2557a', '#ea8496', '#ffc6bc'];
