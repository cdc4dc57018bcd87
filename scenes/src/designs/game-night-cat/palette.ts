import type { Tones } from '../../kit';

export const PAPER = '#fbe9cc';
export const CREAM = '#fffaec';
export const INK: Tones = ['#12142a', '#24283f', '#4c5478'];
export const RED: Tones = ['#9c2228', '#d8402e', '#f48c68'];
export const GOLD: Tones = ['#cf8618', '#f4b838', '#ffe49a'];
export const FELT: Tones = ['#0f4a42', '#1c6c58', '#3c9070'];
export const BLUE: Tones = ['#203c84', '#3864bc', '#a8c8f8'];
export const IVORY: Tones = ['#d0b48c', '#f8ecd0', '#ffffff'];
export const PINK = '#f4a0a0';
export const TAP_FRAME = 84;
