import { getDefaultAudience } from './audience';

const GROUP_GUEST = { id: 'ann', source: 'group', sentAt: null };

test('a guest who joined by the group link gets no invitation', () => {
  expect(getDefaultAudience('invitation', [{ ...GROUP_GUEST, status: 'waiting' }])).toEqual([]);
});

test('a group-link guest copied from an earlier event gets an invitation', () => {
  expect(getDefaultAudience('invitation', [{ ...GROUP_GUEST, status: 'unsent' }])).toEqual(['ann']);
});

test('a copied group-link guest stays in the queue once sent', () => {
  const guest = { ...GROUP_GUEST, status: 'unopened', sentAt: '2027-01-10T12:00:00.000Z' };
  expect(getDefaultAudience('invitation', [guest])).toEqual(['ann']);
});
