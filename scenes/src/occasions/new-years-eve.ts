import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'New Year’s Eve',
  group: 'holiday',
  sortOrder: 1,
  keywords: ['nye', 'new years', 'countdown', 'midnight', 'champagne', 'hogmanay'],
  palette: ['#f2c45c', '#f4a0a0', '#6cc8c4', '#a494e8', '#fff2d4'],
  wash: ['#1c2458', '#1c1a40', '#34203c'],
  accent: '#f6d688',
  suggestedTitles: ['Ring in the new year', 'Meet us at midnight', 'Cheers to a new year'],
  suggestedMessages: [
    'One more night of this year, and we want to spend it with you. Wear something that sparkles.',
    'The bubbles are on ice. Come count down to midnight with us.',
  ],
  suggestedDishes: [
    'Sparkling wine',
    'Sparkling cider',
    'Cheese board',
    'Shrimp cocktail',
    'Sliders',
    'Chocolate truffles',
    'Grapes for midnight',
  ],
  dates: [
    '2026-12-31',
    '2027-12-31',
    '2028-12-31',
    '2029-12-31',
    '2030-12-31',
    '2031-12-31',
    '2032-12-31',
    '2033-12-31',
    '2034-12-31',
    '2035-12-31',
    '2036-12-31',
  ],
  season: null,
};
