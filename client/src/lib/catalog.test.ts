import { occasions } from '@festoon/scenes/catalog';

import { getDesign, getOccasion, getUpcomingOccasions, searchOccasions } from './catalog';

const getUpcomingIds = (today: string) => getUpcomingOccasions(today).map(({ occasion }) => occasion.id);

describe('getOccasion', () => {
  it('falls back for an ID from a newer app version', () => {
    expect(getOccasion('retirement').id).toBe('birthday');
  });
});

describe('getDesign', () => {
  it('falls back to a design of the same occasion', () => {
    expect(getDesign('diwali-unreleased', 'diwali').occasionId).toBe('diwali');
  });
});

describe('getUpcomingOccasions', () => {
  it('leads with a holiday on its own day', () => {
    expect(getUpcomingOccasions('2027-10-29')[0]).toMatchObject({ occasion: { id: 'diwali' }, day: '2027-10-29' });
  });

  it('includes an undated occasion in season', () => {
    expect(getUpcomingIds('2027-07-10')).toContain('barbecue');
  });

  it('omits an undated occasion out of season', () => {
    expect(getUpcomingIds('2027-01-10')).not.toContain('barbecue');
  });
});

describe('searchOccasions', () => {
  it('returns every occasion for an empty query', () => {
    expect(new Set(searchOccasions(' '))).toEqual(new Set(occasions));
  });

  it('lists birthday first', () => {
    expect(searchOccasions('')[0]?.id).toBe('birthday');
  });

  it.each([
    [' DÍWA ', 'diwali'],
    ['bbq', 'barbecue'],
  ])('finds "%s"', (query, expectedId) => {
    expect(searchOccasions(query)[0]?.id).toBe(expectedId);
  });
});
