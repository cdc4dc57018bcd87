import type { Tones } from '../../kit';

export const CREAM = '#fffaec';
export const INK = '#38221e';
export const CRUST: Tones = ['#a8561e', '#dc9038', '#f8cc7c'];
export const CRUMB: Tones = ['#e8b462', '#fbdc9c', '#fff2cc'];
export const RED: Tones = ['#ac2234', '#e8423e', '#ff9c84'];
export const ORANGE: Tones = ['#dc6418', '#fb9424', '#ffd070'];
export const YELLOW: Tones = ['#ee9c14', '#ffc62c', '#ffee9c'];
export const BLUE: Tones = ['#1c3480', '#2c54b4', '#98b8f0'];
export const LEAF: Tones = ['#17503c', '#2f7e50', '#94c878'];
