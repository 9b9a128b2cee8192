import { validateShelfName } from './shelf';

describe('validateShelfName', () => {
  it('rejects a name of only whitespace', () => {
    expect(validateShelfName(' \n ', [])).toBe('empty');
  });

  it('accepts 40 characters outside the Basic Multilingual Plane', () => {
    expect(validateShelfName('𠮷'.repeat(40), [])).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(validateShelfName('a'.repeat(41), [])).toBe('tooLong');
  });

  it.each([
    ['favourites', 'Favourites'],
    [' Book   club ', 'Book club'],
    ['КЛАССИКА', 'Классика'],
    ['STRASSE', 'Straße'],
    ['ΟΔΟΣ', 'οδος'],
    ['Cafe\u0301', 'Café'],
  ])('treats "%s" as a duplicate of "%s"', (name, otherName) => {
    expect(validateShelfName(name, [otherName])).toBe('duplicate');
  });

  it('distinguishes names that differ in an accent', () => {
    expect(validateShelfName('Año', ['Ano'])).toBeNull();
  });
});
