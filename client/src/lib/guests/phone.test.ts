import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizePhone } from './phone';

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
