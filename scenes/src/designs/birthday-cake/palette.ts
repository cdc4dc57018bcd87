import { type Tones } from '../../kit';

export const CREAM = '#fff7e8';
export const GOLD = '#e3a236';
export const NAVY = '#24384f';
export const BLUE = '#5c86c0';
export const RED: Tones = ['#a92b36', '#dd4b42', '#f58f74'];
export const PINK: Tones = ['#d9586a', '#f29a9a', '#fdd3c8'];
export const YELLOW: Tones = ['#c97c22', '#eeb040', '#fbdc8c'];
export const FOREST: Tones = ['#1c463c', '#2c6450', '#8fb596'];
export const SAGE: Tones = ['#5c8a62', '#86ac76', '#dbe6c4'];
export const JADE: Tones = ['#1d5550', '#2f7d70', '#8cc4ac'];
