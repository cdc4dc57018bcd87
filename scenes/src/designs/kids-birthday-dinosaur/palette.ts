import type { Tones } from '../../kit';

export const CREAM = '#fff7e2';
export const INK = '#23282e';
export const SKY = '#ffe9b8';
export const SCALES: Tones = ['#3f9150', '#78bf55', '#c3e582'];
export const JUNGLE: Tones = ['#0c3d3c', '#15594e', '#4b9c7c'];
export const FERN: Tones = ['#17705c', '#2b9474', '#9adbb0'];
export const CORAL: Tones = ['#c5362f', '#f05c40', '#ffa27c'];
export const YELLOW: Tones = ['#e8962a', '#ffc53d', '#ffeaa0'];
export const PINK: Tones = ['#e06a8c', '#f9a3b6', '#ffdcdc'];
export const ROCK: Tones = ['#8c4a72', '#b5658a', '#dc93a4'];
export const BARK: Tones = ['#5c3026', '#8c5034', '#c4854e'];
export const BLUE = '#2f73c4';
export const CONFETTI_COLORS = [CORAL[1], BLUE, CREAM, FERN[1]];
