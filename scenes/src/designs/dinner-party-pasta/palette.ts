import { fillPath, transformPath, type SceneNode, type Tones } from '../../kit';

export const CHINA = '#fffaee';
export const LINEN = '#f4ead4';
export const BLUE: Tones = ['#1b3a84', '#2f5cb4', '#a4c0e8'];
export const LEMON: Tones = ['#e09c18', '#f9cf34', '#fff0a0'];
export const PASTA: Tones = ['#c8801e', '#f4c25a', '#ffe6a0'];
export const TOMATO: Tones = ['#a4241c', '#dc4028', '#ff9068'];
export const LEAF: Tones = ['#1a4c34', '#2e7244', '#94c078'];
export const BASIL: Tones = ['#2c7434', '#54a044', '#b8e090'];
export const CRUST: Tones = ['#9c5420', '#cc8438', '#f8e4b8'];
export const SILVER: Tones = ['#6c7890', '#b8c0cc', '#ffffff'];
export const WINE: Tones = ['#54102c', '#8c1c3c', '#d8607c'];

export const drawShadow = (outline: string): SceneNode =>
  fillPath(transformPath(outline, { x: 12, y: 16 }), BLUE[0], { opacity: 0.28 });
