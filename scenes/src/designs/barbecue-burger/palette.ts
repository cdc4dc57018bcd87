import type { Tones } from '../../kit';

export const SKY = '#a6dcec';
export const CREAM = '#fff8e6';
export const INK = '#2a1c1c';
export const BUN: Tones = ['#c26c26', '#e89c42', '#fbd088'];
export const PATTY: Tones = ['#3e1c14', '#6c3420', '#a05a32'];
export const RED: Tones = ['#a82420', '#e03e2e', '#ff9070'];
export const YELLOW: Tones = ['#e0961a', '#fbc62c', '#ffe98e'];
export const LETTUCE: Tones = ['#3c8a38', '#76bc44', '#c4e67c'];
export const LEAF: Tones = ['#1c5438', '#2f7a46', '#8cc070'];
export const ONION: Tones = ['#6c2460', '#a8488c', '#f4d8ec'];
export const BLUE: Tones = ['#1c4484', '#2f68b8', '#8cb8ec'];
