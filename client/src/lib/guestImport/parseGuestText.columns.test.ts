import { parseGuestText } from './parseGuestText';

const mia = { name: 'Mia Cole', phone: '+14155550111' };
const raj = { name: 'Raj Patel', phone: '+14155550122' };

function parseCells(rows) {
  return parseGuestText(rows.replaceAll('|', '\t'), 'US');
}

describe('a sheet without a header', () => {
  it.each([
    ['a group after the name', 'Mia Cole|Family|4155550111\nRaj Patel|Work|4155550122'],
    ['a group before the name', "Bride's side|Mia Cole|4155550111\nFriends|Raj Patel|4155550122"],
    ['a repeated group before the name', 'Yoga|Mia Cole|4155550111\nYoga|Raj Patel|4155550122'],
    ['a company', 'Mia Cole|Acme Corp|4155550111\nRaj Patel|Globex|4155550122'],
    ['a city after two name columns', 'Mia|Cole|Boston|4155550111\nRaj|Patel|New York|4155550122'],
    ['a table number', 'Table 1|Mia Cole|4155550111\nTable 2|Raj Patel|4155550122'],
    ['a cell with a line break', 'Mia Cole|"likes tea\nand cake"|4155550111\nRaj Patel||4155550122'],
    ['a column between semicolons', 'Mia Cole;Boston;4155550111\nRaj Patel;Austin;4155550122'],
  ])('drops %s', (_, rows) => expect(parseCells(rows)).toMatchObject({ guests: [mia, raj], invalidEntries: [] }));

  it.each([
    ['a middle name', 'Mia||Cole|4155550111\nRaj|Dev|Patel|4155550122', ['Mia Cole', 'Raj Dev Patel']],
    ['titles and initials', 'Dr.|Mia|J|Cole|4155550111\nMr|Raj||Patel|4155550122', ['Dr. Mia J Cole', 'Mr Raj Patel']],
    ['a double first name', 'Mary Ann|Cole|4155550111\nRaj|Patel|4155550122', ['Mary Ann Cole', 'Raj Patel']],
    ['a double surname', 'Ana|Gil Paz|4155550111\nLuis|Rey Sol|4155550122', ['Ana Gil Paz', 'Luis Rey Sol']],
    ['a surname that is also a group', 'Mia|Groom|4155550111\nRaj|Patel|4155550122', ['Mia Groom', 'Raj Patel']],
    ['the surname of a couple', 'Mia & Tom|Cole|4155550111', ['Mia & Tom Cole']],
    ['a name with a digit', 'Mia Cole (2 kids)|Boston|4155550111', ['Mia Cole (2 kids)']],
  ])('keeps %s', (_, rows, names) => expect(parseCells(rows).guests.map(({ name }) => name)).toEqual(names));
});

describe('a sheet with a header', () => {
  it.each([
    ['a name column in other words', 'Name of guest|Relation|Mob. No.\nMia Cole|Niece|4155550111'],
    ['the parent, not the child', "Child's name|Parent name|Parent phone\nZed|Mia Cole|4155550111"],
    ['the name, not the companion', 'First name|Last name|Guest|Phone\nMia|Cole|Zed Quinn|4155550111'],
    ['the name, not the count', 'Guests|Name|Phone\n2|Mia Cole|4155550111'],
    ['the nickname of a row without a name', 'First Name,Nickname,Phone\n,Mia Cole,4155550111'],
    ['the rows above a total', 'Name|Phone|Kids\nMia Cole|4155550111|2\nTotal||2'],
  ])('reads %s', (_, rows) => expect(parseCells(rows)).toMatchObject({ guests: [mia], invalidEntries: [] }));

  it('reads two lists side by side', () => {
    expect(parseCells('Name|Phone||Name|Phone\nMia Cole|4155550111||Raj Patel|4155550122').guests).toEqual([mia, raj]);
  });

  it('lists an email with a space for fixing', () => {
    expect(parseCells('Name|Email\nMia Cole|m cole@example.com').invalidEntries).toMatchObject([
      { reason: 'invalid_email', input: { email: 'm cole@example.com' } },
    ]);
  });
});

it.each([
  ['a price', 'Mia Cole|$100.00|mia@example.com'],
  ['a postal code', 'Mia Cole|12 Elm St|Springfield|94110|mia@example.com'],
  ['a row number', 'Number|Name|Email\n1|Mia Cole|mia@example.com'],
  ['a date', 'Name|Email|SMS sent\nMia Cole|mia@example.com|3/14/2027'],
])('does not read %s as a phone', (_, rows) => {
  expect(parseCells(rows).guests).toEqual([{ name: 'Mia Cole', email: 'mia@example.com' }]);
});
