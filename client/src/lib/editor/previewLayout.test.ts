import { getPreviewLayout } from './previewLayout';

describe('getPreviewLayout', () => {
  it('leaves room for the details below the card in tall bounds', () => {
    expect(getPreviewLayout({ width: 550, height: 700 })).toMatchObject({ isSideBySide: false, cardWidth: 320 });
  });

  it('gives the card the full height of wide bounds', () => {
    expect(getPreviewLayout({ width: 660, height: 390 })).toMatchObject({ isSideBySide: true, cardWidth: 260 });
  });

  it('ends the card above a horizontal fold', () => {
    const fold = { orientation: 'horizontal', distanceFromTop: 312 } as const;
    expect(getPreviewLayout({ width: 660, height: 700 }, fold).cardWidth).toBe(200);
  });

  it('makes equal columns around a vertical fold', () => {
    const { cardColumnWidth, detailsWidth } = getPreviewLayout(
      { width: 800, height: 400 },
      { orientation: 'vertical' },
    );
    expect(cardColumnWidth).toBe(detailsWidth);
  });
});
