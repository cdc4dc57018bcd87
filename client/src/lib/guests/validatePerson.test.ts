import { validatePerson } from './validatePerson';

function getMessages(input, region = 'US') {
  return validatePerson({ name: 'Mia', phone: '', email: '', ...input }, region).errors.map(({ message }) => message);
}

it('normalizes the name, the phone and the email', () => {
  const input = { name: ' Zoe\u0308  O’Hara ', phone: '(415) 555-0111', email: ' mailto:Zoe@Example.com ' };
  expect(validatePerson(input, 'US').person).toEqual({
    name: 'Zoë O’Hara',
    phone: '+14155550111',
    email: 'zoe@example.com',
  });
});

it('needs a phone or an email', () => expect(getMessages({})).toEqual(['Add a phone number or an email']));

it('needs no contact when that is not required', () => {
  expect(validatePerson({ name: 'Mia', phone: '', email: '' }, 'US', false).errors).toEqual([]);
});

it('treats a name of invisible characters as missing', () => {
  expect(getMessages({ name: '\u200b\u0000', phone: '4155550111' })).toEqual(['Add a name']);
});

it.each([
  ['415-555-01', 'This number is two digits short'],
  ['415', 'This number is too short'],
  ['447700900123', 'This number is too long. If it’s from abroad, start with +'],
  ['+999 555 0111', 'Check the country code'],
  ['4.15556E+09', 'The spreadsheet shortened this number. Type it in full'],
  ['1-800-FLOWERS', 'Use digits only, with + before a country code'],
])('explains the phone %j', (phone, message) => expect(getMessages({ phone })).toEqual([message]));

it('asks for a country code when the region is unknown', () => {
  expect(getMessages({ phone: '4155550111' }, '419')).toEqual(['Start with + and the country code']);
});

it.each([
  ['mia', 'This email needs an @'],
  ['mia@example', 'This email needs an ending, like .com'],
  ['mia cole@example.com', 'An email can’t have spaces'],
  ['mia..cole@example.com', 'Check the part before the @'],
  ['mia@-example.com', 'Check the part after the @'],
  ['mia@exa_mple.com', 'Check the part after the @'],
  ['mia@example.test', 'Email can’t be sent to a .test address'],
  [`${'m'.repeat(65)}@example.com`, 'This email is too long'],
])('explains the email %j', (email, message) => expect(getMessages({ email })).toEqual([message]));

it.each(["o'hara+party@example.com", 'zoë@bücher.example.com'])('accepts the email %j', (email) => {
  expect(getMessages({ email })).toEqual([]);
});
