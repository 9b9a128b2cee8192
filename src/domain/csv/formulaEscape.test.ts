import { escapeFormula, unescapeFormula } from './formulaEscape';

describe('escapeFormula', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\tText', "'=1"])('escapes %j', (text) => {
    expect(escapeFormula(text)).toBe(`'${text}`);
  });

  it('keeps text with a sign after its start', () => {
    expect(escapeFormula('Catch-22')).toBe('Catch-22');
  });
});

describe('unescapeFormula', () => {
  it('removes one apostrophe before a formula', () => {
    expect(unescapeFormula("''=1")).toBe("'=1");
  });

  it('keeps an apostrophe that belongs to the text', () => {
    expect(unescapeFormula("'Salem's Lot")).toBe("'Salem's Lot");
  });
});
