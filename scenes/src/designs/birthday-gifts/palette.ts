import type { Tones } from '../../kit';

export const CREAM = '#fff8e8';
export const INK = '#2b2033';
export const BUTTER = '#fbe08a';
export const COBALT: Tones = ['#1c3c8c', '#3560b8', '#8fb2f0'];
export const TOMATO: Tones = ['#b92c30', '#e8493a', '#fb9a7e'];
export const PINK: Tones = ['#e57c94', '#f8aeb8', '#ffe2df'];
export const GREEN: Tones = ['#14584a', '#23836a', '#8fd0ac'];
export const GOLD: Tones = ['#d9861a', '#f5b02e', '#ffe8a0'];
export const IVORY: Tones = ['#e4b890', '#fdeed6', '#ffffff'];
export const FUR: Tones = ['#7a3c20', '#d2853c', '#efb46c'];
