import { collapseWhitespace, countCharacters, foldCase } from './text';

describe('collapseWhitespace', () => {
  it('replaces each run of any whitespace with one space', () => {
    expect(collapseWhitespace(' a  b\u00a0c\n\td ')).toBe('a b c d');
  });

  it('keeps zero-width joiners and non-joiners', () => {
    expect(collapseWhitespace('a\u200cb\u200dc')).toBe('a\u200cb\u200dc');
  });
});

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('𠮷野')).toBe(2);
  });
});

describe('foldCase', () => {
  it.each([
    ['EMMA', 'emma'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['İstanbul', 'istanbul'],
    ['E\u0301', 'é'],
  ])('gives %s and %s the same key', (firstText, secondText) => {
    expect(foldCase(firstText)).toBe(foldCase(secondText));
  });
});
