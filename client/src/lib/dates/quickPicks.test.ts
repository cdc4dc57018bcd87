import { getQuickPicks } from './quickPicks';

const undatedOccasion = { id: 'game-night', name: 'Game night', dates: [] };
const getPicks = (now: string, occasion: { id: string; name: string; dates: string[] } = undatedOccasion) =>
  getQuickPicks(occasion, 'America/New_York', new Date(now)).map(({ label, start }) => [label, start.day, start.time]);

describe('getQuickPicks', () => {
  it('offers tonight and the next two Saturdays', () => {
    expect(getPicks('2027-01-12T15:00:00Z')).toEqual([
      ['Tonight', '2027-01-12', '18:00'],
      ['This Saturday', '2027-01-16', '18:00'],
      ['Next Saturday', '2027-01-23', '18:00'],
    ]);
  });

  it('moves tonight to the next full hour once the evening has begun', () => {
    expect(getPicks('2027-01-13T00:20:00Z')[0]).toEqual(['Tonight', '2027-01-12', '20:00']);
  });

  it('offers nothing in the past late on a Saturday', () => {
    expect(getPicks('2027-01-17T04:00:00Z')).toEqual([['Next Saturday', '2027-01-23', '18:00']]);
  });

  it('offers a daytime occasion its own hour, and not today once that has passed', () => {
    expect(getPicks('2027-01-12T17:00:00Z', { id: 'brunch', name: 'Brunch', dates: [] })).toEqual([
      ['This Saturday', '2027-01-16', '11:00'],
      ['Next Saturday', '2027-01-23', '11:00'],
    ]);
  });

  it('leads with the next date of the occasion', () => {
    const diwali = { id: 'diwali', name: 'Diwali', dates: ['2026-11-08', '2027-10-29'] };
    expect(getPicks('2027-01-12T15:00:00Z', diwali)[0]).toEqual(['Diwali', '2027-10-29', '18:00']);
  });
});
