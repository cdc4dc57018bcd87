import type { Tones } from '../../kit';

export const SKY = '#dcedf2';
export const CREAM = '#fffaec';
export const INK = '#3a3040';
export const YOLK: Tones = ['#eaa62e', '#ffd24e', '#fff0a8'];
export const PEACH: Tones = ['#dc7464', '#f6a48c', '#ffd8c4'];
export const BLUE: Tones = ['#41699e', '#7aa2d0', '#c4dcf0'];
export const SAGE: Tones = ['#47805c', '#80b07c', '#c4dea4'];
export const WHITE: Tones = ['#d4d4e0', CREAM, '#ffffff'];
export const WOOD: Tones = ['#96603a', '#c89058', '#ecc48c'];
export const BILL = '#ee7c34';
