import type { Tones } from '../../kit';

export const CREAM = '#fff4d8';
export const INK = '#16202e';
export const RED: Tones = ['#9c1c2c', '#dc3434', '#ff8670'];
export const GOLD: Tones = ['#c47c1c', '#f4b634', '#ffe696'];
export const TEAL: Tones = ['#0a3440', '#0f505a', '#2a9490'];
export const CORN: Tones = ['#eeb04c', '#ffe9b0', '#fffcf0'];
export const STEEL: Tones = ['#6c8c9c', '#b4ccd0', '#f0faf6'];
