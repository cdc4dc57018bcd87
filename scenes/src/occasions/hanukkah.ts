import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Hanukkah',
  group: 'holiday',
  sortOrder: 12,
  keywords: ['chanukah', 'hanukah', 'festival of lights', 'menorah', 'latkes', 'dreidel', 'jewish'],
  palette: ['#3f7fd9', '#9cc8f2', '#f4c04e', '#fff6e2', '#2fb0b8'],
  wash: ['#1c4088', '#152c66', '#0d1a40'],
  accent: '#f7d88c',
  suggestedTitles: ['Latkes and lights', 'Hanukkah at our place', 'Come light the menorah'],
  suggestedMessages: [
    'We’re lighting the candles and frying the latkes. Come celebrate Hanukkah with us.',
    'Join us for candles, doughnuts and a very competitive game of dreidel.',
  ],
  suggestedDishes: ['Latkes', 'Applesauce', 'Brisket', 'Noodle kugel', 'Sufganiyot', 'Rugelach', 'Chocolate gelt'],
  // The evening of the first candle, which begins 25 Kislev.
  dates: [
    '2026-12-04',
    '2027-12-24',
    '2028-12-12',
    '2029-12-01',
    '2030-12-20',
    '2031-12-09',
    '2032-11-27',
    '2033-12-16',
    '2034-12-06',
    '2035-12-25',
    '2036-12-13',
  ],
  season: null,
};
