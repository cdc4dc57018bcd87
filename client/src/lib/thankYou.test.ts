import type { GuestReply } from '@/api/types';

import { getDefaultRecipients, getOrderedPhotoIds } from './thankYou';

function getRecipientNames(guests: Partial<GuestReply>[]) {
  const replies = guests.map((guest) => ({ thankedAt: null, ...guest }) as GuestReply);
  return getDefaultRecipients(replies).map(({ name }) => name);
}

describe('getDefaultRecipients', () => {
  test('returns the guests who said yes', () => {
    expect(
      getRecipientNames([
        { name: 'Ann', status: 'yes' },
        { name: 'Bo', status: 'maybe' },
      ]),
    ).toEqual(['Ann']);
  });

  test('leaves out guests who were thanked', () => {
    const thankedAt = '2027-01-01T00:00:00.000Z';
    expect(
      getRecipientNames([
        { name: 'Ann', status: 'yes', thankedAt },
        { name: 'Bo', status: 'maybe' },
      ]),
    ).toEqual([]);
  });

  test('falls back to invited guests who did not decline when nobody said yes', () => {
    const guests: Partial<GuestReply>[] = [
      { name: 'Ann', status: 'waiting' },
      { name: 'Bo', status: 'no' },
      { name: 'Dev', status: 'unsent' },
    ];
    expect(getRecipientNames(guests)).toEqual(['Ann']);
  });
});

describe('getOrderedPhotoIds', () => {
  test('drops a photo that was deleted elsewhere and appends one that was added', () => {
    const draft = { message: null, photoOrder: ['b', 'deleted', 'a'], localPhotos: [] };
    expect(getOrderedPhotoIds([{ id: 'a' }, { id: 'b' }, { id: 'added' }], draft)).toEqual(['b', 'a', 'added']);
  });

  test('lists a photo once while it is both local and uploaded', () => {
    const draft = {
      message: null,
      photoOrder: null,
      localPhotos: [{ id: 'a', uri: 'file:///a.jpg', width: 4, height: 3 }],
    };
    expect(getOrderedPhotoIds([{ id: 'a' }], draft)).toEqual(['a']);
  });
});
