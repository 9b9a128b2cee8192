import { parseWholeNumber } from './wholeNumber';

describe('parseWholeNumber', () => {
  it.each([' 1225 ', '1,225', '1.225', '1 225', '١٢٢٥', '१२२५', '１２２５'])('reads %j', (text) => {
    expect(parseWholeNumber(text)).toBe(1225);
  });

  it.each(['', '12.5', '0.125', '-3', '1e3', '12 pages'])('returns null for %j', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});
