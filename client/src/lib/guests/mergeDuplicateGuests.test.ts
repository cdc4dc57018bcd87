import fc from 'fast-check';

import { mergeDuplicateGuests } from './mergeDuplicateGuests';
import { getContactKeys } from './person';

const phone = '+14155550111';
const email = 'mia@example.com';
const isProtected = (guest) => guest.hasLink;

it('keeps the first name and fills the missing fields', () => {
  const duplicate = { name: 'Mimi', phone, email, note: 'Bring the dog' };
  const { guests, merges } = mergeDuplicateGuests([{ name: 'Mia', phone, email: null, note: '' }, duplicate]);

  expect(guests).toEqual([{ name: 'Mia', phone, email, note: 'Bring the dog' }]);
  expect(merges).toEqual([{ kept: guests[0], duplicate, matchedField: 'phone' }]);
});

it('compares emails without case', () => {
  expect(
    mergeDuplicateGuests([
      { name: 'Mia', email },
      { name: 'Mia', email: 'MIA@example.com' },
    ]).guests,
  ).toHaveLength(1);
});

it('keeps the same name with different details separate', () => {
  expect(
    mergeDuplicateGuests([
      { name: 'Mia', email },
      { name: 'Mia', phone },
    ]).guests,
  ).toHaveLength(2);
});

it('merges two guests that a third one connects', () => {
  const { guests } = mergeDuplicateGuests([
    { name: 'A', phone },
    { name: 'B', email },
    { name: 'C', phone, email },
  ]);
  expect(guests).toEqual([{ name: 'A', phone, email }]);
});

it('keeps a protected guest in preference to an earlier one', () => {
  const { guests } = mergeDuplicateGuests(
    [
      { name: 'A', phone, email },
      { name: 'B', phone, hasLink: true },
    ],
    { isProtected },
  );
  expect(guests).toEqual([{ name: 'B', phone, email, hasLink: true }]);
});

it('leaves two protected guests unchanged when a third one connects them', () => {
  const protectedGuests = [
    { name: 'A', phone, hasLink: true },
    { name: 'B', email, hasLink: true },
  ];
  expect(mergeDuplicateGuests([...protectedGuests, { name: 'C', phone, email }], { isProtected }).guests).toEqual(
    protectedGuests,
  );
});

it('leaves the details of a protected group-link guest as they were typed', () => {
  const guests = [
    { name: 'A', phone, hasLink: true },
    { name: 'B', phone, hasLink: true, source: 'group' },
  ];
  expect(mergeDuplicateGuests(guests, { isProtected }).guests).toEqual(guests);
});

describe('for any guests', () => {
  const anyGuests = fc
    .array(
      fc.record({
        phone: fc.option(fc.constantFrom('+1', '+2', '+3', '+4')),
        email: fc.option(fc.constantFrom('a@x', 'A@x', 'b@x', 'c@x')),
        hasLink: fc.boolean(),
      }),
    )
    .map((guests) => guests.map((guest, index) => ({ ...guest, name: String(index) })));

  function assertProperty(check) {
    fc.assert(
      fc.property(anyGuests, (input) => check(input, mergeDuplicateGuests(input, { isProtected }))),
      { seed: 5 },
    );
  }

  it('repeats no phone or email', () =>
    assertProperty((_input, { guests }) => {
      const keys = guests.flatMap(getContactKeys);
      expect(new Set(keys).size).toBe(keys.length);
    }));

  it('drops no protected guest', () =>
    assertProperty((input, { guests }) =>
      expect(guests.filter(isProtected)).toHaveLength(input.filter(isProtected).length),
    ));

  it('reports every guest that it drops', () =>
    assertProperty((input, { guests, merges }) => expect(guests.length + merges.length).toBe(input.length)));
});
