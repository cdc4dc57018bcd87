import { type Tones } from '../../kit';

export const OXBLOOD = '#541826';
export const CREAM = '#fff3d9';
export const INK = '#1e1218';
export const WALNUT: Tones = ['#4c2818', '#8c5430', '#c08850'];
export const CHARCOAL: Tones = ['#171a2c', '#2c3250', '#6c78a4'];
export const TEAL: Tones = ['#14545c', '#24848a', '#7cc8bc'];
export const TOMATO: Tones = ['#a02c2c', '#dc5440', '#f89c7c'];
export const BLUE: Tones = ['#24407c', '#4068b4', '#94b4e8'];
export const MUSTARD: Tones = ['#b87420', '#e8a838', '#fcdc8c'];
export const LAUREL: Tones = ['#3c7048', '#78a45c', '#d0e09c'];
export const FUR: Tones = ['#9c8c94', '#d0c4c4', '#f4ece4'];
export const PINK = '#f4a0a0';
