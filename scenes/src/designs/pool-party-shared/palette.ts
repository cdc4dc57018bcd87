import type { Tones } from '../../kit';

export const CREAM = '#fff8e8';
export const INK = '#262345';
export const PINK: Tones = ['#dc3d70', '#ff6f96', '#ffc0cc'];
export const RED: Tones = ['#c92f42', '#f5505a', '#ffa39a'];
export const YELLOW: Tones = ['#e8961c', '#ffc83c', '#ffeb9c'];
export const LEAF: Tones = ['#0d4a44', '#187a5c', '#6cc08a'];
export const LIME: Tones = ['#2a8a52', '#58b45e', '#c0e68c'];
export const AQUA: Tones = ['#1192b0', '#2fbccb', '#a8ecea'];
