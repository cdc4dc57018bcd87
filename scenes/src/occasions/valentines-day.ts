import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Valentine’s Day',
  group: 'holiday',
  sortOrder: 3,
  keywords: ['valentines', 'galentines', 'love', 'date night', 'romantic', 'hearts'],
  palette: ['#e83c54', '#f890a8', '#fcd0cc', '#f4bc58', '#6cb498'],
  wash: ['#80183c', '#581838', '#341430'],
  accent: '#fcc4c8',
  suggestedTitles: ['Be our valentine', 'With love, you’re invited', 'Galentine’s night'],
  suggestedMessages: [
    'Roses are red, the table is set. Come for the sweetest evening yet.',
    'We’re spending Valentine’s Day with the people we love, and that means you.',
  ],
  suggestedDishes: [
    'Chocolate-dipped strawberries',
    'Cheese fondue',
    'Heart cookies',
    'Fresh pasta',
    'Red velvet cake',
    'Sparkling rosé',
  ],
  dates: [
    '2026-02-14',
    '2027-02-14',
    '2028-02-14',
    '2029-02-14',
    '2030-02-14',
    '2031-02-14',
    '2032-02-14',
    '2033-02-14',
    '2034-02-14',
    '2035-02-14',
    '2036-02-14',
  ],
  season: null,
};
