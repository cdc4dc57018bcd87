import { type Tones } from '../../kit';

export const EMERALD = '#0f3d36';
export const DEEP_GREEN = '#092823';
export const CREAM = '#fff5e4';
export const GOLD: Tones = ['#b07c2c', '#e6b959', '#fdeab0'];
export const VELVET: Tones = ['#c26874', '#e8989c', '#fbcfc6'];
export const SATIN: Tones = ['#521630', '#7c2442', '#a83c58'];
export const WINE: Tones = [SATIN[1], '#c04860', VELVET[1]];
export const IVORY: Tones = ['#d8b8a0', '#f8e8d4', '#ffffff'];
export const ICE: Tones = ['#8cb8d8', '#cfe8f4', '#ffffff'];
export const LEAF: Tones = ['#24705c', '#4c9c7c', '#b0dcc0'];
export const EUCALYPTUS: Tones = ['#6c9c90', '#9cc4b0', '#dcf0e0'];
