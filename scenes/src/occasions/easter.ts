import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Easter',
  group: 'holiday',
  sortOrder: 5,
  keywords: ['egg hunt', 'easter sunday', 'easter brunch', 'spring', 'bunny', 'pascua'],
  palette: ['#f590a8', '#fbd45c', '#84c8a0', '#8cc0ec', '#b89ce0'],
  wash: ['#463a78', '#28486a', '#1a4840'],
  accent: '#fce49c',
  suggestedTitles: ['Easter at our house', 'The great egg hunt', 'Hop over for Easter lunch'],
  suggestedMessages: [
    'The eggs are hidden and the table is set. Come spend Easter Sunday with us.',
    'Bring a basket for the egg hunt, and stay for lunch in the garden.',
  ],
  suggestedDishes: [
    'Glazed ham',
    'Deviled eggs',
    'Scalloped potatoes',
    'Spring salad',
    'Hot cross buns',
    'Carrot cake',
    'Lemonade',
  ],
  dates: [
    '2026-04-05',
    '2027-03-28',
    '2028-04-16',
    '2029-04-01',
    '2030-04-21',
    '2031-04-13',
    '2032-03-28',
    '2033-04-17',
    '2034-04-09',
    '2035-03-25',
    '2036-04-13',
  ],
  season: null,
};
