import type { Tones } from '../../kit';

export const WINE = '#58102c';
export const CRIMSON = '#c02444';
export const CREAM = '#fff4e8';
export const INK = '#2c1020';
export const PLUMAGE: Tones = ['#eca8b8', '#fff4ec', '#ffffff'];
export const PINK: Tones = ['#d85878', '#f494a4', '#fdd4d0'];
export const RED: Tones = ['#981434', '#e03c50', '#f88888'];
export const PEACH: Tones = ['#e07c60', '#f8b494', '#fee4cc'];
export const LEAF: Tones = ['#1c4c48', '#387864', '#90c09c'];
export const GOLD = '#f8c464';
