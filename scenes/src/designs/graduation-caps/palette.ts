import type { Tones } from '../../kit';

export const SKY = '#fff4d4';
export const CREAM = '#fff8e6';
export const NAVY: Tones = ['#16204a', '#27397a', '#5c78c0'];
export const COBALT: Tones = ['#22408c', '#3560bc', '#7ca0e8'];
export const BRICK: Tones = ['#a83c34', '#d4604a', '#f09470'];
export const STONE: Tones = ['#d8c0a0', CREAM, '#ffffff'];
export const COPPER: Tones = ['#2c8478', '#5cb49c', '#b4e4cc'];
export const TREE: Tones = ['#245c48', '#3c8858', '#94c470'];
export const RED = '#dc4438';
