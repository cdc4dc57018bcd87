import type { Tones } from '../../kit';

export const SKY = '#fdeee4';
export const CREAM = '#fffaf0';
export const INK = '#33244a';
export const WISTERIA: Tones = ['#6c4ca8', '#9a7cd0', '#dccaf4'];
export const PALE_WISTERIA: Tones = ['#b098dc', '#cfbcec', '#f8f0ff'];
export const LEAF: Tones = ['#3c7458', '#68a068', '#c0dc98'];
export const GREEN_BIRD: Tones = ['#27805c', '#5cb46c', '#bce48c'];
export const BLUE_BIRD: Tones = ['#2f6ca8', '#5ca8d4', '#bce4f0'];
export const ROSE: Tones = ['#d0546c', '#f4909c', '#ffd6d0'];
export const GOLD: Tones = ['#c08428', '#f0bc4c', '#fff0b8'];
export const WOOD: Tones = ['#7c4c3c', '#b07c54', '#e0b484'];
