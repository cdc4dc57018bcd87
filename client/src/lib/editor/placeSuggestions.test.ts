import { getPlaceSuggestions } from './placeSuggestions';

const places = ['48 Alder Lane', '', 'Café Rouge', '48 alder lane ', 'The park', 'Rooftop'];

describe('getPlaceSuggestions', () => {
  it('offers the first three distinct places for an empty field', () => {
    expect(getPlaceSuggestions(places, '')).toEqual(['48 Alder Lane', 'Café Rouge', 'The park']);
  });

  it('matches typed text whatever its accents and case', () => {
    expect(getPlaceSuggestions(places, 'CAFE')).toEqual(['Café Rouge']);
  });

  it('offers nothing once the field holds a suggestion', () => {
    expect(getPlaceSuggestions(places, 'The park')).toEqual([]);
  });
});
