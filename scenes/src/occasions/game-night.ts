import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Game night',
  group: 'get-together',
  sortOrder: 20,
  keywords: ['board games', 'cards', 'poker', 'dice', 'trivia', 'quiz', 'chess', 'tabletop'],
  palette: ['#ee5540', '#f8c040', '#4cbf9c', '#6c9ce8', '#f8a8b0'],
  wash: ['#11504a', '#123840', '#0e1c28'],
  accent: '#ffd77a',
  suggestedTitles: ['It’s your turn: game night', 'Cards on the table', 'Let the good times roll'],
  suggestedMessages: [
    'Bring your favorite game and your best poker face. We’ll explain the rules as we go.',
    'The table is cleared and the snacks are out. Winner gets bragging rights until next time.',
  ],
  suggestedDishes: ['Popcorn', 'Nachos', 'Pizza', 'Pretzels', 'Brownies', 'Drinks', 'A game to share'],
  dates: [],
  season: null,
};
