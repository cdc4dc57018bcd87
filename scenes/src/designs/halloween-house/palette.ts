import type { Tones } from '../../kit';

export const SUNSET = '#fbb04c';
export const IRON = '#21122e';
export const WALL: Tones = ['#452a6c', '#6a4898', '#9c7cc4'];
export const ROOF: Tones = ['#1e1434', '#2c2450', '#54508c'];
export const SHEET: Tones = ['#c8bce0', '#fffaf0', '#ffffff'];
export const STONE: Tones = ['#5c5488', '#8c84b4', '#c4bcdc'];
export const THORN: Tones = ['#183840', '#2c5c58', '#6ca080'];
export const BERRY = '#e8486c';
