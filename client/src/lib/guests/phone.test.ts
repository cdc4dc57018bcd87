import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { describePhoneError, normalizePhone } from './phone';

it('agrees with libphonenumber on ten-digit numbers in every region', () => {
  const phoneText = fc.stringMatching(/^(\+1|1)?[2-9][0-9]{9}$/);
  fc.assert(
    fc.property(phoneText, fc.constantFrom('US', 'CA', 'JM', 'GB', 'IN', 'MX'), (text, region) => {
      const expected = parsePhoneNumberFromString(text, region);
      expect(normalizePhone(text, region)).toBe(expected?.isPossible() ? expected.number : null);
    }),
    { seed: 5, numRuns: 500 },
  );
});

it.each([
  ['+44', /^(\+440?|0)[1-9][0-9]{9}$/, ['GB', 'JE', 'GG', 'IM', 'DE']],
  ['+61', /^(\+610?|0)[2-478][0-9]{8}$/, ['AU', 'CC', 'CX', 'DE']],
])('agrees with libphonenumber on %s numbers', (_, pattern, regions) => {
  fc.assert(
    fc.property(fc.stringMatching(pattern), fc.constantFrom(...regions), (text, region) => {
      const expected = parsePhoneNumberFromString(text, region);
      expect(normalizePhone(text, region)).toBe(expected?.isPossible() ? expected.number : null);
    }),
    { seed: 5, numRuns: 500 },
  );
});

it.each([
  ['CA', '555-0111'],
  ['BR', '95555-0111'],
  ['AU', '5550 1234'],
  ['IN', '2555 0111'],
])('in region %s refuses %s, which lacks its area code', (region, text) => {
  expect(normalizePhone(text, region)).toBeNull();
});

it.each([
  ['FR', '06 39 98 12 3'],
  ['GB', '020 7946 01'],
])('in region %s does not count the leading 0 of %s toward its length', (region, text) => {
  expect(normalizePhone(text, region)).toBeNull();
});

it('keeps the leading 0 of an Italian landline', () => {
  expect(normalizePhone('06 6988 0111', 'IT')).toBe('+390669880111');
});

it.each([
  ['US', '415-555-011', 'This number is one digit short'],
  ['BR', '95555-0111', 'This number is one digit short'],
  ['FR', '06 39 98 12', 'This number is two digits short'],
  ['US', '555-01', 'This number is too short'],
])('in region %s describes %s as "%s"', (region, text, message) => {
  expect(describePhoneError(text, region)).toBe(message);
});
