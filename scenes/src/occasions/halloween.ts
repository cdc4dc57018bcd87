import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Halloween',
  group: 'holiday',
  sortOrder: 9,
  keywords: ['costume party', 'trick or treat', 'pumpkin carving', 'spooky', 'fancy dress', 'haunted house'],
  palette: ['#f7882a', '#9a6ad8', '#a8d84c', '#ffd45c', '#f2709c'],
  wash: ['#3a1c5c', '#2a1642', '#4a1c1c'],
  accent: '#ffc078',
  suggestedTitles: ['Come if you dare', 'A frightfully good night', 'Tricks, treats and costumes'],
  suggestedMessages: [
    'The pumpkins are carved and the cauldron is on. Come in costume and stay until the candles burn out.',
    'Join us for a night of treats and only a few tricks. Little monsters welcome.',
  ],
  suggestedDishes: [
    'Caramel apples',
    'Chili',
    'Mummy hot dogs',
    'Pumpkin cupcakes',
    'Candy to share',
    'Witches’ punch',
    'Hot cider',
  ],
  dates: [
    '2026-10-31',
    '2027-10-31',
    '2028-10-31',
    '2029-10-31',
    '2030-10-31',
    '2031-10-31',
    '2032-10-31',
    '2033-10-31',
    '2034-10-31',
    '2035-10-31',
    '2036-10-31',
  ],
  season: null,
};
