import { getAuthorSortKey, getTitleSortKey } from './sortKeys';

describe('getTitleSortKey', () => {
  it.each([
    ['The Awakening', 'Beloved'],
    ['Émile', 'Frankenstein'],
    ['Emma', '“Surely You’re Joking”'],
    ['Vol. 2', 'Vol. 10'],
    ['1984', '20,000 Leagues'],
  ])('sorts %s before %s', (firstTitle, secondTitle) => {
    expect(getTitleSortKey(firstTitle) < getTitleSortKey(secondTitle)).toBe(true);
  });
});

describe('getAuthorSortKey', () => {
  it.each([
    ['Jane Austen', 'austen jane'],
    ['Austen, Jane', 'austen jane'],
    ['Kurt Vonnegut, Jr.', 'vonnegut kurt'],
    ['Ursula K. Le Guin', 'le guin ursula k.'],
    ['Simone de Beauvoir', 'beauvoir simone de'],
  ])('puts the surname of %s first', (name, expectedKey) => {
    expect(getAuthorSortKey([name])).toBe(expectedKey);
  });

  it('sorts a book without an author last', () => {
    expect(getAuthorSortKey([]) > getAuthorSortKey(['村上春樹'])).toBe(true);
  });
});
