import type { Tones } from '../../kit';

export const OXBLOOD = '#430f26';
export const CREAM = '#fff0d8';
export const GOLD: Tones = ['#b4741c', '#eab040', '#ffe49c'];
export const RED_WINE: Tones = ['#6c0e2c', '#a81c3c', '#e8607c'];
export const WHITE_WINE: Tones = ['#e8a830', '#fbd468', '#fff4c0'];
export const GRAPE: Tones = ['#44205c', '#74408c', '#c09cd4'];
export const PEAR: Tones = ['#84882c', '#bcbc48', '#ece894'];
export const VINE: Tones = ['#1c4838', '#38704c', '#9cbc78'];
export const SAGE: Tones = ['#4c7854', '#7ca068', '#d4e0a8'];
export const BLUSH: Tones = ['#d0586c', '#f09898', '#fdd4c4'];
export const CORAL: Tones = ['#a82834', '#dc5040', '#f89870'];
export const TEAL: Tones = ['#0e4450', '#1a6870', '#5ca8a0'];
