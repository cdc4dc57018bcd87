import { type OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Graduation',
  group: 'milestone',
  sortOrder: 18,
  keywords: ['grad', 'graduate', 'commencement', 'diploma', 'degree', 'school', 'college', 'class of'],
  palette: ['#f5bd3f', '#6f9fe8', '#e8604c', '#62b896', '#fff3d9'],
  wash: ['#1f3a73', '#1d2850', '#13152a'],
  accent: '#ffd67d',
  suggestedTitles: ['Hats off to the graduate', 'Graduation party', 'On to the next chapter'],
  suggestedMessages: [
    'The last exam is over and the cap has been thrown. Come celebrate with us!',
    'It took late nights, hard work and people like you. Stop by for food, photos and a proud toast.',
  ],
  suggestedDishes: ['Sliders', 'Taco fixings', 'Pasta salad', 'Fruit platter', 'Sheet cake', 'Lemonade'],
  dates: [],
  season: { startMonth: 5, endMonth: 6, label: 'May and June' },
};
