import type { Tones } from '../../kit';

export const CREAM = '#fff8e2';
export const INK = '#1a2226';
export const FOREST: Tones = ['#0b3528', '#145236', '#3c8c50'];
export const GREEN: Tones = ['#1a7040', '#32a050', '#a0dc80'];
export const LIME: Tones = ['#58a83c', '#8ccc50', '#dcf09c'];
export const GOLD: Tones = ['#c47c14', '#f8be30', '#ffee9c'];
export const ORANGE: Tones = ['#b04818', '#ec7c2c', '#ffbc70'];
