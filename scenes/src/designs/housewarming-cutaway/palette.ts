import { type Tones } from '../../kit';

export const NIGHT = '#123a48';
export const CREAM = '#fff3dc';
export const INK = '#22222e';
export const ROOF: Tones = ['#8c3030', '#c8503c', '#ec8860'];
export const WOOD: Tones = ['#6c4028', '#a86c3c', '#dca464'];
export const TEAL: Tones = ['#17626a', '#2a9090', '#8cd0c0'];
export const MUSTARD: Tones = ['#d08c24', '#f6c04c', '#ffe8a4'];
export const BLUSH: Tones = ['#e08878', '#f6b8a4', '#fcd8c4'];
export const BLUE: Tones = ['#34508c', '#6488c4', '#c0d8ec'];
export const TREE: Tones = ['#0a2830', '#12484c', '#2c7468'];
