import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Dinner party',
  group: 'get-together',
  sortOrder: 22,
  keywords: ['supper', 'meal', 'wine', 'pasta', 'potluck', 'cocktails', 'anniversary'],
  palette: ['#e0483c', '#f6c844', '#7cac5c', '#5c88d0', '#f6b8a0'],
  wash: ['#63182e', '#42142a', '#1e1018'],
  accent: '#f8cf9c',
  suggestedTitles: ['Dinner at our place', 'Pull up a chair', 'An evening with friends'],
  suggestedMessages: [
    'We’re cooking, you’re coming. Expect good food, full glasses and a long evening at the table.',
    'There’s a seat saved for you. Let us know about anything you don’t eat.',
  ],
  suggestedDishes: [
    'Appetizer',
    'Green salad',
    'Fresh bread',
    'Cheese plate',
    'Dessert',
    'Bottle of wine',
    'Sparkling water',
  ],
  dates: [],
  season: null,
};
