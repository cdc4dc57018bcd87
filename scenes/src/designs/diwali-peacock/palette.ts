import { type Tones } from '../../kit';

export const IVORY = '#fdeecb';
export const INK = '#1a1440';
export const SAFFRON: Tones = ['#c9450f', '#ee7414', '#ffab38'];
export const GOLD: Tones = ['#d48a14', '#f8bd2c', '#ffe688'];
export const ROSE: Tones = ['#8f1245', '#d6286a', '#ff9ab4'];
export const EMERALD: Tones = ['#0a4f48', '#13806a', '#6cc490'];
export const TURQUOISE: Tones = ['#0b6a7c', '#17a2a6', '#94e2d2'];
export const SAPPHIRE: Tones = ['#16226e', '#2444b4', '#5c94ec'];
export const LIME: Tones = ['#3c8c50', '#b4d45c', '#f6f0a0'];
export const FLAME: Tones = [SAFFRON[2], GOLD[2], '#fffbe2'];
