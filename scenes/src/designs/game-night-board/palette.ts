import type { Tones } from '../../kit';

export const FELT = '#0f4a46';
export const INK = '#14202c';
export const CREAM = '#fff3da';
export const RED: Tones = ['#ab2828', '#e8503c', '#ff9878'];
export const GOLD: Tones = ['#cf8618', '#f6bc3a', '#ffe49a'];
export const BLUE: Tones = ['#27489c', '#4c7cd8', '#a8c8f8'];
export const PINK: Tones = ['#d46c84', '#f6a4ac', '#ffdcd8'];
export const IVORY: Tones = ['#d4bc9c', '#f0e0c0', '#fffaec'];
export const MINT: Tones = ['#2c9474', '#68d0a4', '#d0f8e0'];
export const WOOD: Tones = ['#8c4a24', '#b86c34', '#d4904c'];
