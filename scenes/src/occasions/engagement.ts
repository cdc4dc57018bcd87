import { type OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Engagement',
  group: 'milestone',
  sortOrder: 17,
  keywords: ['engaged', 'proposal', 'ring', 'wedding', 'bridal shower', 'anniversary', 'couple'],
  palette: ['#f3a6ae', '#eec56c', '#b9a0e0', '#7fc2a8', '#fff1e0'],
  wash: ['#17493f', '#2a3345', '#1c1524'],
  accent: '#f5d79a',
  suggestedTitles: ['We’re getting married', 'We said yes!', 'A toast to the happy couple'],
  suggestedMessages: [
    'One of us asked, and the other said yes. Come raise a glass with us!',
    'Before the planning begins, we want an evening with the people we love most.',
  ],
  suggestedDishes: [
    'Something bubbly',
    'Cheese board',
    'Bruschetta',
    'Shrimp cocktail',
    'Chocolate strawberries',
    'Macarons',
  ],
  dates: [],
  season: null,
};
