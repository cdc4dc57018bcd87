import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Lunar New Year',
  group: 'holiday',
  sortOrder: 2,
  keywords: ['chinese new year', 'spring festival', 'tet', 'seollal', 'reunion dinner', 'lion dance', 'dumplings'],
  palette: ['#e63a30', '#f7c245', '#f58a2a', '#f7a8b0', '#2fa58c'],
  wash: ['#851618', '#5e1018', '#300c16'],
  accent: '#ffd77e',
  suggestedTitles: ['Happy Lunar New Year', 'Our reunion dinner', 'Dumplings and good fortune'],
  suggestedMessages: [
    'Welcome the new year with us over a long, lucky dinner. Wear something red!',
    'The lanterns are up and there are dumplings to fold. Come start the year at our table.',
  ],
  suggestedDishes: [
    'Dumplings',
    'Spring rolls',
    'Steamed whole fish',
    'Longevity noodles',
    'Sticky rice cake',
    'Mandarins',
    'Jasmine tea',
  ],
  dates: [
    '2026-02-17',
    '2027-02-06',
    '2028-01-26',
    '2029-02-13',
    '2030-02-03',
    '2031-01-23',
    '2032-02-11',
    '2033-01-31',
    '2034-02-19',
    '2035-02-08',
    '2036-01-28',
  ],
  season: null,
};
