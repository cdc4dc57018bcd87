import { getInitials, getLengthError } from './text';

test.each([
  ['Ann Whitaker', 'AW'],
  ['  maría de la cruz ', 'MC'],
  ['Bo', 'B'],
  ['🎉 Émile (work)', 'ÉW'],
  ['李小龙', '李'],
  ['+1 202 555 0114', '?'],
])('getInitials(%j) returns %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('getLengthError counts an emoji as one character', () => {
  expect(getLengthError('🎉🎉🎉', 3)).toBeUndefined();
  expect(getLengthError('🎉🎉🎉', 2)).toBe('Shorten this by 1 character');
});
