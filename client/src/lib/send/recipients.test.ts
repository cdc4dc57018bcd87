import { getFirstGroup, getPreferredChannel, getVisibleRange } from './recipients';

const recipient = {
  id: '1',
  name: 'Ann',
  phone: '+12025550114',
  email: 'ann@example.com',
  url: null,
  hasOpened: false,
};
const createItems = (length: number) => Array.from({ length }, (_, index) => index);

describe('getPreferredChannel', () => {
  it.each([
    [{ sms: true, email: true }, 'sms'],
    [{ sms: false, email: true }, 'email'],
    [{ sms: false, email: false }, 'link'],
  ])('with %j is %s', (availability, expected) => {
    expect(getPreferredChannel(recipient, availability)).toBe(expected);
  });
});

describe('getFirstGroup', () => {
  it.each([
    [2, 2],
    [10, 10],
    [11, 6],
    [25, 9],
  ])('takes from %i items a group of %i', (itemCount, expected) => {
    expect(getFirstGroup(createItems(itemCount), 10)).toHaveLength(expected);
  });
});

describe('getVisibleRange', () => {
  it.each([
    [0, [0, 1, 2]],
    [3, [2, 3, 4]],
    [5, [3, 4, 5]],
  ])('at index %i shows %j', (currentIndex, expected) => {
    expect(getVisibleRange(createItems(6), currentIndex, 3)).toEqual(expected);
  });
});
