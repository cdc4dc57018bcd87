import { type Tones } from '../../kit';

export const HAIR = '#3a2228';
export const LINEN = '#fff3dc';
export const SHADOW = '#cf9456';
export const BRASS = '#e8a832';
export const CORAL: Tones = ['#a82c3c', '#dc4c48', '#f79a74'];
export const PLUM: Tones = ['#54285a', '#80407c', '#c486ac'];
export const TEAL: Tones = ['#145c64', '#24888a', '#8fd0c0'];
export const OCHRE: Tones = ['#b0641e', '#e0922e', '#fbd488'];
