import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Brunch',
  group: 'get-together',
  sortOrder: 25,
  keywords: ['breakfast', 'lunch', 'pancakes', 'mimosas', 'coffee', 'morning', 'sunday', 'potluck'],
  palette: ['#ff9c30', '#ffd24a', '#f4707c', '#6cbc8c', '#7ca4ec'],
  wash: ['#64321c', '#48242c', '#22161c'],
  accent: '#ffd694',
  suggestedTitles: ['Come for brunch', 'Pancakes and mimosas', 'Rise and dine'],
  suggestedMessages: [
    'Sleep in, then come over. The coffee will be strong and the pancakes will keep coming.',
    'Let’s have a slow morning together, with good food and nowhere else to be.',
  ],
  suggestedDishes: [
    'Fruit salad',
    'Bagels and cream cheese',
    'Quiche',
    'Croissants',
    'Breakfast potatoes',
    'Orange juice',
    'Sparkling wine',
  ],
  dates: [],
  season: null,
};
