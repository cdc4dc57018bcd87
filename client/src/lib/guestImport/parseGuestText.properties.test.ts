import fc from 'fast-check';

import { parseGuestText } from './parseGuestText';

const options = { seed: 5, numRuns: 200 };

const name = fc.constantFrom('Mia Cole', 'Raj', 'Zoë O’Hara', '李明', 'نور حسن', 'Cole, Mia');
const phone = fc.integer({ min: 10, max: 30 }).map((suffix) => `415-555-01${suffix}`);
const email = fc.integer({ min: 1, max: 20 }).map((index) => `guest${index}@example.com`);
const contact = fc.oneof(phone, email, fc.constantFrom('555-01', 'guest@example', '4.15E+09'));
const separator = fc.constantFrom(', ', ' ', '\t', ';', ' - ', ': ', ' | ');
const marker = fc.constantFrom('', '• ', '7. ', '- [ ] ');
const entryLine = fc.oneof(
  name,
  fc.tuple(marker, name, separator, contact).map((parts) => parts.join('')),
  fc.tuple(contact, separator, name).map((parts) => parts.join('')),
  fc.tuple(name, separator, phone, separator, email).map((parts) => parts.join('')),
);

it('accounts for every entry as a guest, a merge or an entry to fix', () => {
  fc.assert(
    fc.property(fc.array(entryLine), fc.constantFrom('\n', '\r\n', '\n\n'), (lines, lineBreak) => {
      const { guests, merges, invalidEntries } = parseGuestText(lines.join(lineBreak), 'US');
      expect(guests.length + merges.length + invalidEntries.length).toBe(lines.length);
    }),
    options,
  );
});

it('reports any line that has a letter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (prefix, suffix) => {
      const { guests, invalidEntries, ignoredLines } = parseGuestText(`${prefix}z${suffix}`, 'US');
      expect(guests.length + invalidEntries.length + ignoredLines.length).toBeGreaterThan(0);
    }),
    options,
  );
});

it('never returns digits that were not pasted', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[2-9][0-9 ().-]{6,16}$/), (phoneText) => {
      const { guests } = parseGuestText(`Mia Cole, ${phoneText}`, 'US');
      for (const guest of guests) expect(guest.phone).toBe(`+1${phoneText.replace(/\D/g, '')}`);
    }),
    options,
  );
});
