import type { Tones } from '../../kit';

export const CREAM = '#fff4df';
export const INK = '#2a1a22';
export const RED: Tones = ['#9c1c2a', '#d4343a', '#f0685a'];
export const GOLD: Tones = ['#c4852a', '#efb847', '#ffe7a0'];
export const IVORY: Tones = ['#dcc3a4', '#f5e6cb', '#fffaf0'];
export const PINK: Tones = ['#d9707e', '#f39fa2', '#ffe0d8'];
export const FIR: Tones = ['#0f3a30', '#1f6046', '#4c9160'];
export const LIT_FIR: Tones = ['#2a6a4c', '#58996a', '#a9cf92'];
export const FIRE: Tones = ['#ee5a26', '#fba630', '#ffeaa0'];
