import type { OccasionSource } from '../kit';

export const occasion: OccasionSource = {
  name: 'Movie night',
  group: 'get-together',
  sortOrder: 24,
  keywords: ['film', 'cinema', 'watch party', 'screening', 'popcorn', 'marathon', 'premiere', 'tv'],
  palette: ['#e8453c', '#ffcb47', '#4cc4c0', '#f58fb0', '#fff3d6'],
  wash: ['#4e1a34', '#2a1c4c', '#14122a'],
  accent: '#ffd27a',
  suggestedTitles: ['Movie night', 'Now showing at our place', 'Pass the popcorn'],
  suggestedMessages: [
    'We’ve saved you the good seat. Come early for snacks and the vote on what we watch.',
    'Lights down, feet up. Bring a blanket and your favorite candy, and we’ll keep the popcorn coming.',
  ],
  suggestedDishes: ['Popcorn', 'Nachos', 'Pizza', 'Candy', 'Soft pretzels', 'Brownies', 'Soda'],
  dates: [],
  season: null,
};
