import type { Tones } from '../../kit';

export const SPACE = '#171c4f';
export const CREAM = '#fff4dc';
export const INK = '#231a33';
export const HULL: Tones = ['#c4bce0', '#f8f0e6', '#ffffff'];
export const RED: Tones = ['#b52b40', '#ef5145', '#ff9c80'];
export const YELLOW: Tones = ['#e58a28', '#ffc341', '#ffeba6'];
export const TEAL: Tones = ['#177c90', '#35b8b4', '#a4ecd8'];
export const PINK: Tones = ['#d2548e', '#f98fb6', '#ffd3dc'];
export const VIOLET: Tones = ['#4a3a9c', '#6c56c0', '#a590e6'];
export const SMOKE: Tones = ['#b0a0e2', '#e2d6f6', '#ffffff'];
export const SKIN = '#c9824f';
