import type { Tones } from '../../kit';

export const CREAM = '#fff6e4';
export const INK = '#161a38';
export const RED: Tones = ['#a41e30', '#dc3838', '#ff8c78'];
export const BLUE: Tones = ['#182c68', '#2850a4', '#8cb8ec'];
export const WHITE: Tones = ['#c4c8dc', CREAM, '#ffffff'];
export const GOLD: Tones = ['#c8842c', '#f8c050', '#ffe8a8'];
