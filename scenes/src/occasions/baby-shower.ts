import { type OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Baby shower',
  group: 'milestone',
  sortOrder: 16,
  keywords: ['baby', 'sprinkle', 'expecting', 'newborn', 'gender reveal', 'sip and see', 'adoption'],
  palette: ['#f7b2ad', '#ffdc85', '#a5d6bd', '#a3c4ee', '#cdb8ec'],
  wash: ['#35496e', '#37365c', '#1d1b30'],
  accent: '#ffdfb0',
  suggestedTitles: ['A little one is on the way', 'Oh, baby!', 'Showered with love'],
  suggestedMessages: [
    'Someone tiny is about to be very loved. Join us for an afternoon of cake, stories and good wishes.',
    'Help us get ready for the new arrival. In place of a card, bring a picture book you loved.',
  ],
  suggestedDishes: ['Tea sandwiches', 'Mini quiches', 'Fruit salad', 'Deviled eggs', 'Cupcakes', 'Sparkling lemonade'],
  dates: [],
  season: null,
};
