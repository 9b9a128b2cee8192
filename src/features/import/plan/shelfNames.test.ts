import { assignShelfNames } from './shelfNames';

const FORTY_CHARACTERS = 'books-that-i-borrowed-from-the-library-a';

function listNames(spellings: string[]) {
  return [...assignShelfNames(spellings).values()];
}

describe('assignShelfNames', () => {
  it('uses the first spelling of a name', () => {
    expect(listNames(['Été', 'ÉTÉ'])).toEqual(['Été', 'Été']);
  });

  it('keeps two long names with the same start apart', () => {
    expect(listNames([`${FORTY_CHARACTERS}1`, `${FORTY_CHARACTERS}2`])).toEqual([
      FORTY_CHARACTERS,
      'books-that-i-borrowed-from-the-libra (2)',
    ]);
  });

  it('does not truncate a name to that of a later shelf', () => {
    expect(listNames([`${FORTY_CHARACTERS}1`, FORTY_CHARACTERS])).toEqual([
      'books-that-i-borrowed-from-the-libra (2)',
      FORTY_CHARACTERS,
    ]);
  });

  it('does not split a grapheme', () => {
    expect(listNames([`${'a'.repeat(39)}👩‍💻`])).toEqual(['a'.repeat(39)]);
  });
});
