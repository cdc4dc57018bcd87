import { parseGuestText } from './parseGuestText';

const mia = { name: 'Mia Cole', phone: '+14155550111' };
const raj = { name: 'Raj Patel', phone: '+14155550122' };
const miaByEmail = { name: 'Mia Cole', email: 'mia@example.com' };
const rajByEmail = { name: 'Raj Patel', email: 'raj@example.com' };
const miaInFull = { ...mia, ...miaByEmail };

function expectGuests(text, expectedGuests, region = 'US') {
  const { guests, invalidEntries } = parseGuestText(text, region);
  expect({ guests, invalidEntries }).toEqual({ guests: expectedGuests, invalidEntries: [] });
}

function getReasons(text, region = 'US') {
  return parseGuestText(text, region).invalidEntries.map(({ reason }) => reason);
}

describe('one person a line', () => {
  it.each([
    'Mia Cole, 415-555-0111',
    'Mia Cole 415.555.0111',
    'Mia Cole: +1 415 555 0111',
    'Mia Cole – (415) 555-0111',
    'Mia Cole | 4155550111',
    'Mia Cole = 1 (415) 555 0111',
    'Mia Cole -> 415/555-0111',
    'Mia Cole (415-555-0111)',
    'Mia Cole <+14155550111>',
    'Mia Cole ..... 415-555-0111',
    'Mia Cole4155550111',
    '415-555-0111 Mia Cole',
    '(415) 555-0111, Mia Cole',
    '+1 415 555 0111 ~Mia Cole',
    '415-555-0111 (Mia Cole)',
    '"Mia Cole","415-555-0111"',
    '“Mia Cole”, “415-555-0111”',
    "'Mia Cole';'+14155550111'",
    'Mia\tCole\t4155550111',
    'Mia,Cole,4155550111',
    '  Mia   Cole ,  415-555-0111  ',
    'Mia Cole (mobile): 415-555-0111',
    'Mia Cole cell 415-555-0111',
    'Mia Cole, home phone: 415-555-0111',
    'Name: Mia Cole, Phone: 415-555-0111',
    'Mia Cole tel:+14155550111',
    'Mia Cole, 415-555-0111 ext. 12',
    'Mia Cole, 415-555-0111 x12',
    'Mia Cole, 415-555-0111 (2)',
    'Mia Cole, 415-555-0111 +1',
    'Mia Cole, 415-555-0111, vegetarian',
    'Mia Cole\t415-555-0111\tYes\t2027-03-14',
    '3/14/2027 18:02:11\tMia Cole\t415-555-0111',
    '[3/14/27, 6:02:11 PM] Sam: Mia Cole 415-555-0111',
    'Mia Cole\t4155550111.0',
    'Mia Cole\t4,155,550,111',
    'Mia Cole\t="4155550111"',
    'Mia Cole, \u202a+1\u00a0415\u2011555\u20110111\u202c',
    'Mia Cole，４１５－５５５－０１１１',
    'Mia Cole، ٤١٥٥٥٥٠١١١',
    'Mia Cole ४१५ ५५५ ०१११',
    'Mia Cole 📞 415-555-0111',
    'Mia Cole +1, 415-555-0111',
    'Mia Cole, Handy: 415-555-0111',
    'Mia Cole, yes, 2, 415-555-0111',
    'Mia Cole, Family, 415-555-0111',
    'Mia Cole (2) 415-555-0111',
    'Mia Cole x2 415-555-0111',
    'Mia Cole 415-555-0111 2 kids',
    "Mia Cole's number is 415-555-0111",
    '14/03/2027, 18:02 - Sam: Mia Cole 415-555-0111',
    'Mia Cole, 12 Elm St, Springfield, 94110, 415-555-0111',
  ])('reads the phone in %j', (text) => expectGuests(text, [mia]));

  it.each([
    'Mia Cole, Mia@Example.COM',
    'mia@example.com - Mia Cole',
    'Mia Cole (mia@example.com)',
    'Mia Cole mia@example.com.',
    'Mia Cole [mailto:mia@example.com]',
    '[Mia Cole](mailto:mia@example.com?subject=Hello)',
    'Mia Cole <mia@example.com<mailto:mia@example.com>>',
    "'Mia Cole' <mia@example.com>",
    'To: Mia Cole <mia@example.com>',
    'Mia Cole &lt;mia@example.com&gt;',
    'Mia Cole e-mail: mia@example.com',
    'Mia Cole—mia@example.com',
    '> To: Mia Cole <mia@example.com>',
    'An: Mia Cole <mia@example.com>\nBetreff: Picknick',
    'À : Mia Cole <mia@example.com>',
    'Sent: Sunday, March 14, 2027 6:02 PM\nTo: Mia\n Cole <mia@example.com>',
  ])('reads the email in %j', (text) => expectGuests(text, [miaByEmail]));

  it.each([
    'Mia Cole, 415-555-0111, mia@example.com',
    'Mia Cole mia@example.com 415 555 0111',
    'mia@example.com; 415-555-0111; Mia Cole',
    '415-555-0111, Mia Cole, mia@example.com',
    'Mia Cole <mia@example.com> 415-555-0111',
    'Mia Cole\t415-555-0111\tFamily\tmia@example.com',
    'Mia Cole, M: 415-555-0111, E: mia@example.com',
  ])('reads both contacts in %j', (text) => expectGuests(text, [miaInFull]));

  it.each([
    '•\t',
    '\t◦\t',
    '- ',
    '* ',
    '12. ',
    '3) ',
    '(4) ',
    '5\t',
    '6,',
    'b. ',
    '- [x] ',
    '☐ ',
    '🎉 ',
    '✅ 1. ',
    '> ',
    '1️⃣ ',
  ])('drops the list marker %j', (marker) => expectGuests(`${marker}Mia Cole 415-555-0111`, [mia]));

  it('separates a Chinese name from the address that follows it', () =>
    expectGuests('李明ming@example.com', [{ name: '李明', email: 'ming@example.com' }]));

  it('keeps a hyphenated address that repeats the first name', () =>
    expectGuests('Jean Roux Jean-luc@example.com', [{ name: 'Jean Roux', email: 'jean-luc@example.com' }]));

  it('drops a list number before a phone', () => expectGuests('1. 415-555-0111 Mia Cole', [mia]));

  it.each(['\n', '\r\n', '\r', '\u2028', '\u2029', '\v', '\n\n \n'])('splits lines at %j', (lineBreak) =>
    expectGuests(`Mia Cole 415-555-0111${lineBreak}Raj Patel 415-555-0122`, [mia, raj]),
  );

  it.each([
    'Siobhán O’Brien-Díaz',
    '李明',
    'نور حسن',
    'علی\u200cرضا',
    'प्रिया शर्मा',
    'A. J. Cole Jr.',
    'Cole, Mia',
    'Mia & Raj Cole',
    'Robert "Bob" Cole',
    'Mia (from yoga)',
    'Jo Home',
    'Jo Handy',
    'Mel',
    'Nan',
    'Mia C',
    "'Ofa Tonga",
  ])('keeps the name %j', (name) => expectGuests(`${name}, 415-555-0111`, [{ ...mia, name }]));

  it.each([
    'Mia Cole 415-555-0111 / 415-555-0199',
    'Mia Cole 415-555-0111 or 415-555-0199',
    'Mia Cole home 415-555-0199, mobile 415-555-0111',
    'Mia Cole 415-555-0199 (work), 415-555-0111 (cell)',
    'Mia Cole 415-555-0199 (h) 415-555-0111 (c)',
  ])('takes the mobile or else the first number in %j', (text) => expectGuests(text, [mia]));

  it.each([
    ['GB', '07700 900123', '+447700900123'],
    ['US', '+44 (0)7700 900123', '+447700900123'],
    ['US', '(+44) 7700 900123', '+447700900123'],
    ['US', '0044 7700 900123', '+447700900123'],
    ['US', '011 44 7700 900123', '+447700900123'],
    ['FR', '06.39.98.12.34', '+33639981234'],
    ['DE', '030 / 23125 123', '+493023125123'],
    ['DE', '030 23125123 2 Personen', '+493023125123'],
    ['BR', '(11) 95555-0111', '+5511955550111'],
  ])('in region %s reads %s', (region, phoneText, phone) =>
    expectGuests(`Mia Cole, ${phoneText}`, [{ ...mia, phone }], region),
  );
});

describe('several people a line', () => {
  it.each([
    'Mia Cole 415-555-0111, Raj Patel 415-555-0122',
    'Mia Cole, 415-555-0111; Raj Patel, 415-555-0122;',
    'Mia Cole (415-555-0111) and Raj Patel (415-555-0122)',
    '415-555-0111 Mia Cole, 415-555-0122 Raj Patel',
    'Mia Cole\t415-555-0111\tRaj Patel\t415-555-0122',
  ])('reads %j', (text) => expectGuests(text, [mia, raj]));

  it('reads an address list that was wrapped inside its entries', () =>
    expectGuests('Mia Cole\n <mia@example.com>, Raj\nPatel <raj@example.com>', [miaByEmail, rajByEmail]));

  it('keeps commas inside the names of an address list', () =>
    expectGuests('"Cole, Mia" <mia@example.com>, Patel, Raj <raj@example.com>;', [
      { ...miaByEmail, name: 'Cole, Mia' },
      { ...rajByEmail, name: 'Patel, Raj' },
    ]));

  it.each([
    ['zed@example.com, Mia Cole <mia@example.com>', 'missing_name'],
    ['Mia Cole <mia@example.com>, zed@example.com', 'missing_name'],
    ['Mia Cole <mia@example.com>, "zed@example.com" <zed@example.com>', 'missing_name'],
    ['Mia Cole <mia@example.com>; Zed Quinn', 'missing_contact'],
    ['Mia Cole mia@example.com, Zed Quinn', 'missing_contact'],
  ])('lists the incomplete person in %j', (text, reason) => {
    expect(parseGuestText(text, 'US')).toMatchObject({ guests: [miaByEmail], invalidEntries: [{ reason }] });
  });

  it.each([
    'Mia Cole <mia@example.com>; Zed; Raj Patel <raj@example.com>',
    'Mia Cole <mia@example.com>, Zed Quinn, Raj Patel <raj@example.com>',
    'Mia Cole, mia@example.com; Zed Quinn; Raj Patel, raj@example.com',
  ])('lists the person between two others in %j', (text) => {
    expect(parseGuestText(text, 'US')).toMatchObject({
      guests: [miaByEmail, rajByEmail],
      invalidEntries: [{ text: expect.stringContaining('Zed'), reason: 'missing_contact' }],
    });
  });

  it('lists each address of a line without names', () => {
    expect(getReasons('a@example.com, b@example.com c@example.com')).toEqual(Array(3).fill('missing_name'));
  });
});

describe('one person over several lines', () => {
  it.each([
    'Mia Cole\n415-555-0111\nmia@example.com\n\nRaj Patel\n415-555-0122',
    'Mia Cole:\n  mia@example.com\n  415-555-0111\nRaj Patel:\n  415-555-0122',
    'Mia Cole\nmobile\n415-555-0111\nhome\nmia@example.com\nRaj Patel\nmobile\n415-555-0122',
    'Name: Mia Cole\nHome: 415-555-0199\nMobile: 415-555-0111\nEmail: mia@example.com\nNotes: tea\nName: Raj Patel\nTel: 415-555-0122',
    'First name: Mia\nLast name: Cole\nPhone: 415-555-0111\nEmail: mia@example.com\nRaj Patel 415-555-0122',
    '415-555-0111\nmia@example.com\nMia Cole\n415-555-0122\nRaj Patel',
    'Mia Cole\n12 Elm St\nSpringfield, CA 94110\n415-555-0111\nmia@example.com\nRaj Patel\n415-555-0122',
  ])('reads %j', (text) => expectGuests(text, [miaInFull, raj]));

  it('does not pair a column of names with a column of numbers', () => {
    expect(parseGuestText('Mia Cole\nRaj Patel\n415-555-0111\n415-555-0122', 'US').guests).toEqual([]);
  });

  it('does not give a stray number to the name above it in a list of whole lines', () => {
    expect(getReasons('Mia Cole 415-555-0111\nZed Quinn\n415-555-0122')).toEqual(['missing_contact', 'missing_name']);
  });

  it('reads vCards, preferring the mobile number', () => {
    const text = [
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Cole;Mia;;;\r\nFN:Mia\r\n  Cole\r\nTEL;type=HOME:415-555-0199',
      'TEL;type=CELL:(415) 555-0111\r\nitem1.EMAIL;type=INTERNET:mia@example.com\r\nEND:VCARD',
      'BEGIN:VCARD\r\nVERSION:4.0\r\nN:Patel;Raj;;;\r\nTEL;VALUE=uri:tel:+1-415-555-0122\r\nEND:VCARD',
    ].join('\r\n');
    expectGuests(text, [miaInFull, raj]);
  });

  it('decodes a quoted-printable vCard name', () =>
    expectGuests('BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:=4C=C3=A9=\n=61\nTEL:4155550111\nEND:VCARD', [
      { ...mia, name: 'Léa' },
    ]));
});

describe('tables', () => {
  it.each([
    'Name,Phone,Email\nMia Cole,415-555-0111,mia@example.com\nRaj Patel,415-555-0122,',
    '\ufeffsep=;\r\nEMAIL;NAME;MOBILE\r\nmia@example.com;Mia Cole;4155550111\r\n;;\r\nn/a;Raj Patel;4155550122\r\n',
    'Picnic 2027\t\t\n\nLast name\tFirst name\tTel.\tE-mail\nCole\tMia\t4155550111\tmia@example.com\nPatel\tRaj\t4155550122\t',
    'Prénom;Nom;Téléphone;Courriel\nMia;Cole;4155550111;mia@example.com\nRaj;Patel;4155550122;',
    'Name;Vorname;Handy;E-Mail-Adresse\nCole;Mia;4155550111;mia@example.com\nPatel;Raj;4155550122;',
    'Nombre,Apellidos,Móvil,Correo electrónico\nMia,Cole,4155550111,mia@example.com\nRaj,Patel,4155550122,',
    '姓名\t电话\t邮箱\nMia Cole\t4155550111\tmia@example.com\nRaj Patel\t4155550122\t',
    'Jina\tSimu\tBarua pepe\nMia Cole\t4155550111\tmia@example.com\nRaj Patel\t4155550122\t',
    '| Guest | Cell | Email |\n|---|---|---|\n| Mia Cole | 415-555-0111 | mia@example.com |\n| Raj Patel | 415-555-0122 | |',
    'Name   Phone   Email\nMia Cole   415-555-0111   mia@example.com\nRaj Patel   415-555-0122',
    '#,Guest name,Zip,Number of guests,Contact\n1,Mia Cole,94110,2,415-555-0111 mia@example.com\n2,Raj Patel,94110,1,4155550122',
    'Name,Phone,Email\nMia Cole,mia@example.com,415-555-0111\nRaj Patel 415-555-0122',
    'Name,Phone,Email\n"Mia Cole,415-555-0111,mia@example.com\nRaj Patel,415-555-0122,',
    'Name,Phone,Email\nMia Cole,4155550111,mia@example.com\n\nMobile\tName\n4155550122\tRaj Patel',
    'Name,Notes,Phone,Email\nMia Cole,"call 415-555-0199,\nor ""text""",4155550111,mia@example.com\nRaj Patel,,4155550122,',
    'Name,Business Fax,Home Phone,Mobile Phone,E-mail Address,E-mail Display Name\nMia Cole,4155550198,4155550199,4155550111,mia@example.com,Mia\nRaj Patel,4155550197,4155550122,,,',
    'Name,Given Name,Family Name,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value\nMia Cole,Mia,Cole,mia@example.com ::: m@example.org,Home,4155550199,Mobile,4155550111\nRaj Patel,Raj,Patel,,,4155550122 ::: 4155550198,,',
  ])('reads %j', (text) => expectGuests(text, [miaInFull, raj]));

  it('applies a country code column', () =>
    expectGuests('Name,Country code,Phone\nMia Cole,44,7700 900123', [{ ...mia, phone: '+447700900123' }]));

  it('reports the title and the header as ignored', () => {
    const { ignoredLines } = parseGuestText('Picnic\nName,Phone\nMia Cole,4155550111', 'US');
    expect(ignoredLines.map(({ text }) => text)).toEqual(['Picnic', 'Name,Phone']);
  });

  it.each(['Guest list', 'Family:', '# Picnic', '```csv'])('ignores the heading %j above plain lines', (heading) =>
    expectGuests(`${heading}\nMia Cole 415-555-0111`, [mia]),
  );
});

describe('duplicates', () => {
  it('merges entries that share a phone, and reports their lines', () => {
    const { guests, merges } = parseGuestText('Mia Cole 415-555-0111\n\nMimi +14155550111 mia@example.com', 'US');
    expect(guests).toEqual([miaInFull]);
    expect(merges).toMatchObject([
      { duplicate: { name: 'Mimi' }, matchedField: 'phone', keptLineNumber: 1, duplicateLineNumber: 3 },
    ]);
  });

  it('keeps the same name with another phone separate', () =>
    expectGuests('Mia Cole 415-555-0111\nMia Cole 415-555-0122', [mia, { ...raj, name: 'Mia Cole' }]));
});

describe('entries to fix', () => {
  it.each([
    ['Mia Cole', 'missing_contact'],
    ['415-555-0111', 'missing_name'],
    ['Mia Cole, 555-0111', 'invalid_phone'],
    ['Mia Cole, 415', 'invalid_phone'],
    ['Mia Cole, 415-555-01111', 'invalid_phone'],
    ['Mia Cole, 415-555-O111', 'invalid_phone'],
    ['Mia Cole, 447700900123', 'invalid_phone'],
    ['Mia Cole\t4.15556E+09', 'invalid_phone'],
    ['Mia Cole;4,15556E+09', 'invalid_phone'],
    ['Mia Cole, 415-555, mia@example.com', 'invalid_phone'],
    ['Mia Cole, mia@example', 'invalid_email'],
    ['Mia Cole, mia@example,com', 'invalid_email'],
    ['Mia Cole, mia@@example.com', 'invalid_email'],
    ['Mia Cole, mia @example.com', 'invalid_email'],
    ['Mia Cole, mia.example.com', 'invalid_email'],
    ['Mia Cole, mia cole@example.com', 'invalid_email'],
    ['Mia Cole, 415-555-0111, mia@', 'invalid_email'],
    [`${'M'.repeat(101)}, 415-555-0111`, 'name_too_long'],
  ])('lists %j as %s', (text, reason) => {
    expect(parseGuestText(text, 'US')).toMatchObject({ guests: [], invalidEntries: [{ text, reason }] });
  });

  it('keeps the fields that were read, for correcting in place', () => {
    const [entry] = parseGuestText('Mia Cole, 415-555, mia@example.com', 'US').invalidEntries;
    expect(entry.input).toEqual({ name: 'Mia Cole', phone: '415-555', email: 'mia@example.com' });
  });
});

describe('limits', () => {
  const createLines = (count) => Array.from({ length: count }, (_, index) => `Guest, g${index}@example.com`).join('\n');

  it('accepts 2,000 people', () => expect(parseGuestText(createLines(2000), 'US').guests).toHaveLength(2000));

  it('refuses 2,001 people', () => expect(parseGuestText(createLines(2001), 'US').exceededLimit).toBe('guest_count'));

  it.each([
    ['one very long line', 'a '.repeat(100_001)],
    ['more than 10,000 emails', createLines(10_001)],
    ['more than 10,000 numbers', 'Guest, 415-555-0111\n'.repeat(10_001)],
    ['more than 50,000 lines that end in a carriage return', 'Guest\r'.repeat(50_001)],
  ])('refuses %s before parsing', (_, text) => expect(parseGuestText(text, 'US').exceededLimit).toBe('text_size'));

  it('refuses text over 2 MB', () =>
    expect(parseGuestText('a'.repeat(2_000_001), 'US').exceededLimit).toBe('text_size'));
});
