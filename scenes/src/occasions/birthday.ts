import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Birthday',
  group: 'milestone',
  sortOrder: 14,
  keywords: ['bday', 'cake', 'candles', 'surprise party', 'turning', '30th', '40th', '50th'],
  palette: ['#f2695c', '#f7a8a8', '#f3bd4f', '#7fc8b4', '#7ba3dc'],
  wash: ['#7a2438', '#4f1a30', '#24121f'],
  accent: '#ffc9b8',
  suggestedTitles: ['Another trip around the sun', 'Birthday party', 'Let there be cake'],
  suggestedMessages: [
    'There will be cake, candles and all my favorite people. Come help me celebrate!',
    'One year older and throwing a party about it. No gifts, just bring yourself.',
  ],
  suggestedDishes: ['Birthday cake', 'Ice cream', 'Cheese board', 'Chips and dip', 'Fruit platter', 'Something bubbly'],
  dates: [],
  season: null,
};
