import { combineNames } from './combineNames';
import { formatContact, getFirstName, summarizeNames } from './format';

it.each([
  [{ phone: '+14155550111', email: 'mia@example.com' }, '(415) 555-0111'],
  [{ phone: '+447700900123' }, '+44 7700 900123'],
  [{ email: 'mia@example.com' }, 'mia@example.com'],
])('formats the contact %j', (fields, expected) =>
  expect(formatContact({ name: 'Mia', ...fields }, 'US')).toBe(expected),
);

it.each([
  ['Mia Cole', 'Mia'],
  ['Cole, Mia', 'Mia'],
  ['Raj Patel, Jr.', 'Raj'],
  ['Dr. Cole', 'Dr. Cole'],
  ['Mia & Raj Cole', 'Mia & Raj Cole'],
])('addresses %s as %s', (name, expected) => expect(getFirstName(name)).toBe(expected));

it.each([
  [['Mia Cole'], 'Mia'],
  [['Mia', 'Raj', 'Zed'], 'Mia, Raj and Zed'],
  [['Mia', 'Raj', 'Zed', 'Kit'], 'Mia, Raj and 2 others'],
])('summarizes %j', (names, expected) => expect(summarizeNames(names.map((name) => ({ name })))).toBe(expected));

it.each([
  ['Mia Cole', 'Raj Cole', 'Mia & Raj Cole'],
  ['Mia Cole', 'Raj Patel', 'Mia Cole & Raj Patel'],
  ['Mia', 'Mia Cole', 'Mia Cole'],
  ['Zoë Cole', 'ZOE', null],
  ['M'.repeat(60), 'R'.repeat(60), null],
])('combines %s and %s', (first, second, expected) => expect(combineNames(first, second)).toBe(expected));
