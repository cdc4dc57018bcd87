import { type Tones } from '../../kit';

export const NIGHT = '#2a3866';
export const CREAM = '#fff7e8';
export const INK = '#1e2140';
export const PLUMAGE: Tones = ['#c6c8e6', '#fffaf2', '#ffffff'];
export const MOON: Tones = ['#eca24e', '#f8c46c', '#ffe2a0'];
export const CORAL: Tones = ['#c4443c', '#ee6a50', '#ffa888'];
export const ROSE: Tones = ['#d4868e', '#f2b8b4', '#ffe0d8'];
export const MINT: Tones = ['#3c8c84', '#7cc4ae', '#c8ecd8'];
export const CLOUD: Tones = ['#6c74b0', '#9098cc', '#c6c8e6'];
export const SKIN = '#dc9c6c';
