import { type OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Housewarming',
  group: 'milestone',
  sortOrder: 19,
  keywords: ['new home', 'new house', 'apartment', 'moving', 'moved', 'open house', 'neighbors'],
  palette: ['#ec7a54', '#f7c552', '#6dbb9a', '#f5b3a4', '#7fb0d6'],
  wash: ['#6e3424', '#452630', '#1f171f'],
  accent: '#ffd3a1',
  suggestedTitles: ['Come see our new place', 'Home sweet home', 'We’ve moved!'],
  suggestedMessages: [
    'The boxes are (mostly) unpacked. All the place needs now is you in it.',
    'New keys, new neighbors, same us. Drop in for a drink and the grand tour.',
  ],
  suggestedDishes: ['Fresh bread', 'Cheese and crackers', 'Chips and dip', 'Big salad', 'Brownies', 'Bottle of wine'],
  dates: [],
  season: null,
};
