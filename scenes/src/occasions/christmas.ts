import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Christmas',
  group: 'holiday',
  sortOrder: 13,
  keywords: ['xmas', 'holiday party', 'christmas eve', 'tree trimming', 'secret santa', 'carols', 'navidad'],
  palette: ['#e0433c', '#3f9a62', '#f4c04e', '#f7b8b0', '#fff4df'],
  wash: ['#741a26', '#43202a', '#10302a'],
  accent: '#f7d58a',
  suggestedTitles: ['Christmas at our house', 'Come trim the tree', 'Cookies, cocoa and carols'],
  suggestedMessages: [
    'The tree is up and the oven is on. Come spend Christmas with us.',
    'Join us by the fire for something warm to drink and far too many cookies. Festive sweaters welcome.',
  ],
  suggestedDishes: [
    'Glazed ham',
    'Roast potatoes',
    'Brussels sprouts',
    'Cheese board',
    'Gingerbread cookies',
    'Yule log',
    'Mulled wine',
  ],
  dates: [
    '2026-12-25',
    '2027-12-25',
    '2028-12-25',
    '2029-12-25',
    '2030-12-25',
    '2031-12-25',
    '2032-12-25',
    '2033-12-25',
    '2034-12-25',
    '2035-12-25',
    '2036-12-25',
  ],
  season: null,
};
