import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Fourth of July',
  group: 'holiday',
  sortOrder: 8,
  keywords: ['4th of july', 'july 4', 'independence day', 'fireworks', 'america', 'usa', 'parade', 'cookout'],
  palette: ['#e8403c', '#fff6e4', '#4c84e0', '#ffcc54', '#9cd0f0'],
  wash: ['#1a3472', '#44204c', '#14162e'],
  accent: '#b4d8ff',
  suggestedTitles: ['Fourth of July', 'Stars, stripes and sparklers', 'Fireworks at our place'],
  suggestedMessages: [
    'Come for the cookout and stay for the fireworks. Bring a blanket, and we’ll save you a spot with a view.',
    'Red, white and barbecue! Join us for good food, cold drinks and sparklers after dark.',
  ],
  suggestedDishes: [
    'Hot dogs and buns',
    'Potato salad',
    'Baked beans',
    'Corn on the cob',
    'Watermelon',
    'Berry pie',
    'Lemonade',
  ],
  dates: [
    '2026-07-04',
    '2027-07-04',
    '2028-07-04',
    '2029-07-04',
    '2030-07-04',
    '2031-07-04',
    '2032-07-04',
    '2033-07-04',
    '2034-07-04',
    '2035-07-04',
    '2036-07-04',
  ],
  season: null,
};
