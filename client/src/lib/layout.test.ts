import { getFittingWidth, getGridLayout, getLayoutMode } from './layout';

describe('getLayoutMode', () => {
  it.each([
    ['phone', 699, null],
    ['tablet', 700, null],
    ['book', 673, { state: 'flat', orientation: 'vertical' }],
    ['book', 673, { state: 'halfOpened', orientation: 'vertical' }],
    ['tabletop', 412, { state: 'halfOpened', orientation: 'horizontal' }],
    ['stacked', 841, { state: 'flat', orientation: 'horizontal' }],
    ['phone', 412, { state: 'flat', orientation: 'horizontal' }],
  ] as const)('is %s at width %d with fold %j', (expected, width, fold) => {
    expect(getLayoutMode(width, fold)).toBe(expected);
  });
});

describe('getGridLayout', () => {
  it.each([
    [150, 2, 70],
    [350, 3, 110],
    [1140, 5, 220],
  ])('divides width %d into %d columns of %d', (width, columnCount, itemWidth) => {
    expect(getGridLayout(width, 100, 10)).toEqual({ columnCount, itemWidth });
  });
});

describe('getFittingWidth', () => {
  it('is limited by the height of wide bounds', () => {
    expect(getFittingWidth({ width: 800, height: 300 }, 2 / 3)).toBe(200);
  });
});
