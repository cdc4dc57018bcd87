import { type Tones } from '../../kit';

export const NIGHT = '#0a3038';
export const GOLD: Tones = ['#b97c26', '#edb94c', '#ffeaae'];
export const IVORY: Tones = ['#d4bc98', '#f6e8cc', '#fffaf0'];
export const JADE: Tones = ['#12706c', '#25a594', '#8fe0c4'];
export const CORAL: Tones = ['#a83a48', '#e8685a', '#fbb08c'];
export const LAMP_LIGHT = '#ffd870';
