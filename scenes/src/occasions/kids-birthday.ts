import { type OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Kids’ birthday',
  group: 'milestone',
  sortOrder: 15,
  keywords: ['kids', 'child', 'children', 'toddler', 'first birthday', 'bday', 'dinosaur', 'space', 'under the sea'],
  palette: ['#f2604a', '#ffc53d', '#5cc48a', '#58b8e8', '#f79ac0'],
  wash: ['#135566', '#1c3a62', '#171a36'],
  accent: '#ffdc85',
  suggestedTitles: ['Look who’s a year older!', 'Come and play!', 'Hip, hip, hooray!'],
  suggestedMessages: [
    'There will be games, cake and a lot of happy noise. Grown-ups are welcome to stay!',
    'Our favorite small person is getting bigger. Wear clothes you can play in, and tell us about any allergies.',
  ],
  suggestedDishes: ['Cupcakes', 'Pizza', 'Fruit skewers', 'Veggies and dip', 'Juice boxes', 'Ice pops'],
  dates: [],
  season: null,
};
