import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Passover',
  group: 'holiday',
  sortOrder: 6,
  keywords: ['pesach', 'seder', 'matzah', 'matzo', 'haggadah', 'jewish'],
  palette: ['#2f8fb8', '#b83a5a', '#efc271', '#7fb069', '#f6b7a6'],
  wash: ['#14506a', '#173a5c', '#2c1c40'],
  accent: '#f6dca4',
  suggestedTitles: ['Join us for seder', 'Passover at our table', 'Our family seder'],
  suggestedMessages: [
    'There’s a seat for you at our seder table. Come for the story, the songs and the matzah ball soup.',
    'Four cups, four questions and one well-hidden afikoman. We’d love to share Passover with you.',
  ],
  suggestedDishes: [
    'Matzah ball soup',
    'Charoset',
    'Gefilte fish',
    'Brisket',
    'Potato kugel',
    'Coconut macaroons',
    'Kosher for Passover wine',
  ],
  // The evening of the first seder, which begins 15 Nisan.
  dates: [
    '2026-04-01',
    '2027-04-21',
    '2028-04-10',
    '2029-03-30',
    '2030-04-17',
    '2031-04-07',
    '2032-03-26',
    '2033-04-13',
    '2034-04-03',
    '2035-04-23',
    '2036-04-11',
  ],
  season: null,
};
