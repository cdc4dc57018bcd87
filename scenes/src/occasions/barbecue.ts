import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Backyard barbecue',
  group: 'get-together',
  sortOrder: 21,
  keywords: ['bbq', 'barbeque', 'cookout', 'grill', 'picnic', 'summer', 'potluck', 'block party'],
  palette: ['#e8553c', '#ffc45e', '#7fb866', '#f58f8a', '#fff0d2'],
  wash: ['#27396b', '#42305c', '#1c1a30'],
  accent: '#ffcf8a',
  suggestedTitles: ['Backyard barbecue', 'Fire up the grill', 'Summer cookout'],
  suggestedMessages: [
    'The grill will be hot and the drinks will be cold. Come hungry and stay until the fireflies are out.',
    'Burgers are on us. Bring a side, a lawn chair and your appetite.',
  ],
  suggestedDishes: [
    'Potato salad',
    'Corn on the cob',
    'Coleslaw',
    'Watermelon',
    'Burger buns',
    'Lemonade',
    'Bag of ice',
  ],
  dates: [],
  season: { startMonth: 5, endMonth: 9, label: 'All summer' },
};
