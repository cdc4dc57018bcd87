import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'St. Patrick’s Day',
  group: 'holiday',
  sortOrder: 4,
  keywords: ['saint patrick', 'st patricks', 'st paddy', 'irish', 'ireland', 'shamrock', 'green', 'ceili'],
  palette: ['#3cae5c', '#a8d860', '#ffc83c', '#f88434', '#fff6dc'],
  wash: ['#14502f', '#0e3c34', '#0a201c'],
  accent: '#ffdc80',
  suggestedTitles: ['St. Patrick’s Day', 'Lucky to know you', 'Come for the craic'],
  suggestedMessages: [
    'Wear something green and come raise a glass with us. There will be stew, soda bread and plenty of music.',
    'A hundred thousand welcomes! Join us for good food, a few tunes and the best of company.',
  ],
  suggestedDishes: [
    'Irish stew',
    'Soda bread',
    'Corned beef and cabbage',
    'Colcannon',
    'Shepherd’s pie',
    'Apple cake',
    'Stout',
  ],
  dates: [
    '2026-03-17',
    '2027-03-17',
    '2028-03-17',
    '2029-03-17',
    '2030-03-17',
    '2031-03-17',
    '2032-03-17',
    '2033-03-17',
    '2034-03-17',
    '2035-03-17',
    '2036-03-17',
  ],
  season: null,
};
