import { parse } from 'papaparse';

import { createRepliesCsv, getCsvFileName } from './repliesCsv';

const GUEST = {
  name: 'Zoë O’Neill',
  phone: '+12025550143',
  email: null,
  status: 'yes',
  partySize: 3,
  companionNames: ['Joel', 'Mia'],
  noteToHost: 'Hi, all\n"soon"',
  claims: [{ dishId: 'pie', quantity: 2 }],
};

function exportRow(changes) {
  const csv = createRepliesCsv({ guests: [{ ...GUEST, ...changes }], dishes: [{ id: 'pie', name: 'Pie' }] }, 'US');
  return parse(csv, { header: true }).data[0];
}

test('a row holds the guest’s answer as typed', () => {
  expect(exportRow({})).toEqual({
    Name: 'Zoë O’Neill',
    Phone: '(202) 555-0143',
    Email: '',
    Answer: 'Yes',
    'Party size': '3',
    Companions: 'Joel, Mia',
    Dishes: 'Pie × 2',
    Note: 'Hi, all\n"soon"',
  });
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+\n1', ' =1+1'])(
  'the note %j stays text in a spreadsheet',
  (note) => {
    expect(exportRow({ noteToHost: note }).Note).toBe(`'${note}`);
  },
);

test('a guest who said no has no party size', () => {
  expect(exportRow({ status: 'no' })['Party size']).toBe('');
});

test('the file name holds no path characters', () => {
  expect(getCsvFileName('../Zoë’s 30th / 🎂')).toBe('Zoë-s-30th-guests.csv');
});
