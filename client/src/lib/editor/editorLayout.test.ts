import { getEditorLayout } from './editorLayout';

describe('getEditorLayout', () => {
  it('puts the preview in a sheet on a phone', () => {
    expect(getEditorLayout({ mode: 'phone', fold: null, width: 390, height: 844 }).previewPosition).toBe('sheet');
  });

  it('gives the preview the right half of a tablet', () => {
    expect(getEditorLayout({ mode: 'tablet', fold: null, width: 1180, height: 820 })).toMatchObject({
      previewPosition: 'right',
      previewLength: 590,
    });
  });

  it('keeps the form as wide as a phone on a narrow tablet', () => {
    expect(getEditorLayout({ mode: 'tablet', fold: null, width: 700, height: 1000 }).previewLength).toBe(310);
  });

  it('hides the bars while typing on a phone in landscape', () => {
    expect(getEditorLayout({ mode: 'tablet', fold: null, width: 844, height: 390 }).hidesBarsWhileTyping).toBe(true);
  });

  it('leaves a vertical hinge empty', () => {
    const fold = { bounds: { x: 540, y: 0, width: 34, height: 720 } };
    expect(getEditorLayout({ mode: 'book', fold, width: 1114, height: 720 })).toMatchObject({
      previewLength: 540,
      foldLength: 34,
    });
  });

  it('ends the preview at a horizontal fold', () => {
    const fold = { bounds: { x: 0, y: 420, width: 700, height: 0 } };
    expect(getEditorLayout({ mode: 'tabletop', fold, width: 700, height: 840 })).toMatchObject({
      previewPosition: 'top',
      previewLength: 420,
    });
  });

  it('keeps one column on a half-folded flip phone', () => {
    const fold = { bounds: { x: 0, y: 500, width: 412, height: 0 } };
    expect(getEditorLayout({ mode: 'tabletop', fold, width: 412, height: 1000 }).hasTwoColumns).toBe(false);
  });
});
