import { getNewPasswordError, parseMagicCode } from './credentials';

test.each([
  ['048213', '048213'],
  [' 048 213\n', '048213'],
  ['048-213', '048213'],
  ['０４８２１３', '048213'],
  ['Valid for 15 minutes: 048213.', '048213'],
  ['festoon://magic-link?email=ann123456%40example.com&code=048213', '048213'],
  ['048', '048'],
])('parseMagicCode(%j) returns %j', (text, expectedCode) => {
  expect(parseMagicCode(text)).toBe(expectedCode);
});

test('the minimum password length counts code points', () => {
  expect(getNewPasswordError('🎉'.repeat(7))).toBe('Use at least 8 characters');
  expect(getNewPasswordError('🎉'.repeat(8))).toBeUndefined();
});
