import type { Tones } from '../../kit';

export const WATER = '#c9f0e6';
export const CREAM = '#fff8e8';
export const INK = '#2a1f45';
export const OCTOPUS: Tones = ['#d6457c', '#f7799b', '#ffbcc4'];
export const FAR_ARM: Tones = ['#ad3470', '#dc5488', '#f7799b'];
export const KELP: Tones = ['#0c5560', '#157a76', '#62c4a4'];
export const SEAWEED: Tones = ['#3f9c62', '#7cc76a', '#d0ee9c'];
export const ORANGE: Tones = ['#d9502c', '#fb813c', '#ffbf80'];
export const YELLOW: Tones = ['#e8a02c', '#ffd04a', '#fff0ac'];
export const PURPLE: Tones = ['#4f3694', '#7a5ac4', '#b9a0ee'];
export const SAND: Tones = ['#e0b070', '#f9dfa4', '#fff3d0'];
