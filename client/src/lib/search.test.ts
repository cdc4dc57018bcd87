import { createSearchIndex, getPersonSearchText } from './search';

const search = createSearchIndex(
  [
    { name: 'Zoë O’Hara', phone: '+14155550111' },
    { name: 'Łukasz Straße', phone: '+447700900123' },
    { name: '李明', email: 'ming@example.com' },
  ],
  getPersonSearchText,
);

it.each([
  ['ZOE', 'Zoë O’Hara'],
  ["o'hara zo", 'Zoë O’Hara'],
  ['(415) 555-01', 'Zoë O’Hara'],
  ['lukasz strasse', 'Łukasz Straße'],
  ['07700 900', 'Łukasz Straße'],
  ['明', '李明'],
  ['ming@', '李明'],
])('%j finds %s', (query, name) => expect(search(query)).toMatchObject([{ name }]));

it('returns everyone for a blank query', () => expect(search('  ')).toHaveLength(3));
