import type { Tones } from '../../kit';

export const CREAM = '#fff3d6';
export const SCREEN = '#fdeec6';
export const INK = '#15122e';
export const NIGHT: Tones = ['#1c1846', '#33266a', '#5c3884'];
export const MINT: Tones = ['#1c7c88', '#44bcb8', '#b4f0dc'];
export const RED: Tones = ['#a82444', '#ec4850', '#ffa08c'];
export const GOLD: Tones = ['#dc8c2c', '#ffc850', '#ffecac'];
export const CHROME: Tones = ['#7c78b0', '#c4c4e4', '#ffffff'];
export const PLUM: Tones = ['#472a6c', '#7c4490', '#c478b0'];
