import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Diwali',
  group: 'holiday',
  sortOrder: 10,
  keywords: ['deepavali', 'divali', 'festival of lights', 'diya', 'rangoli', 'lakshmi puja'],
  palette: ['#f9bc28', '#f07818', '#e8437f', '#2bb3a5', '#ffe27a'],
  wash: ['#6b1745', '#3d1250', '#1c1038'],
  accent: '#ffd27a',
  suggestedTitles: ['A night of lights and sweets', 'Diwali at our place', 'Happy Diwali'],
  suggestedMessages: [
    'The diyas will be lit and the sweets piled high. Come celebrate the festival of lights with us.',
    'Join us for dinner, mithai and sparklers. Wear something bright!',
  ],
  suggestedDishes: [
    'Samosas',
    'Chaat',
    'Paneer tikka',
    'Vegetable biryani',
    'Gulab jamun',
    'Kaju katli',
    'Masala chai',
  ],
  // From the PyPI package holidays (India), whose table ends in 2035. 2036 is the day before its Myanmar date, as in most years.
  dates: [
    '2026-11-08',
    '2027-10-29',
    '2028-10-17',
    '2029-11-05',
    '2030-10-26',
    '2031-11-14',
    '2032-11-02',
    '2033-10-22',
    '2034-11-10',
    '2035-10-30',
    '2036-10-18',
  ],
  season: null,
};
