import { fitFontSize } from './textFit';

const options = { bounds: { width: 648, height: 220 }, maxFontSize: 100, lineHeightRatio: 1.1 };

describe('fitFontSize', () => {
  it.each(['', 'Brunch', 'Backyard barbecue'])('keeps the maximum size for "%s"', (text) => {
    expect(fitFontSize(text, options)).toBe(100);
  });

  it('shrinks a long word instead of breaking it', () => {
    expect(fitFontSize('Housewarmings', options)).toBeLessThan(85);
  });

  it('breaks a word that would be unreadable on one line', () => {
    expect(fitFontSize('a'.repeat(120), options)).toBeGreaterThan(30);
  });

  it('leaves room for full-width characters', () => {
    const fontSize = fitFontSize('誕'.repeat(120), options);
    const lineCount = Math.ceil(120 / Math.floor(648 / fontSize));
    expect(lineCount * fontSize * 1.1).toBeLessThanOrEqual(220);
  });

  it('gives combining marks no width', () => {
    expect(fitFontSize('e\u0301'.repeat(20), options)).toBe(fitFontSize('e'.repeat(20), options));
  });
});
