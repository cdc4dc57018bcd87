import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Pool party',
  group: 'get-together',
  sortOrder: 23,
  keywords: ['swim', 'swimming', 'summer', 'splash', 'beach', 'luau', 'tropical', 'poolside'],
  palette: ['#ff6f91', '#ffd04a', '#3cc9d0', '#62bf6a', '#fff4dc'],
  wash: ['#0b4a5e', '#123c62', '#101e34'],
  accent: '#8fe8e4',
  suggestedTitles: ['Pool party', 'Come make a splash', 'Meet us at the pool'],
  suggestedMessages: [
    'The water is perfect and the floats are inflated. Bring a swimsuit and a towel, and we’ll handle the rest.',
    'Swim, snack, nap, repeat. Come for a dip and stay for the sunset.',
  ],
  suggestedDishes: [
    'Watermelon',
    'Chips and guacamole',
    'Fruit skewers',
    'Pasta salad',
    'Ice pops',
    'Lemonade',
    'Bag of ice',
  ],
  dates: [],
  season: { startMonth: 6, endMonth: 8, label: 'All summer' },
};
