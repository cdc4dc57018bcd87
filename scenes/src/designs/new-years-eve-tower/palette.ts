import { type Tones } from '../../kit';

export const BLUSH = '#f8d4c4';
export const ONYX = '#161424';
export const IVORY = '#fff6e0';
export const GOLD: Tones = ['#b87c24', '#e8b448', '#fde8a4'];
export const CHAMPAGNE: Tones = ['#e09c30', '#f8cc5c', '#fff0b8'];
export const EMERALD: Tones = ['#0c403c', '#1c7060', '#74c0a0'];
export const ROSE: Tones = ['#c85868', '#ec8c8c', '#fcd0c4'];
export const SATIN: Tones = ['#701838', '#a82c50', '#e87c8c'];
export const PEARL: Tones = ['#d8bca8', '#fbecd8', '#ffffff'];
