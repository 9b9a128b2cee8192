import { mapSubjectsToGenres } from './subjectGenres';

describe('mapSubjectsToGenres', () => {
  it('drops subjects that name no genre', () => {
    expect(mapSubjectsToGenres(['Lighthouses', 'Frères'])).toEqual([]);
  });

  it('reads each term of a compound subject', () => {
    expect(mapSubjectsToGenres(['Italy -- Description and travel.'])).toEqual(['travel']);
  });

  it('orders genres by the number of subjects that name them', () => {
    expect(mapSubjectsToGenres(['History', 'Physics', 'SCIENCE / General'])).toEqual([
      'science',
      'history',
    ]);
  });

  it('keeps at most three genres', () => {
    expect(mapSubjectsToGenres(['Fantasy', 'Horror', 'Mystery', 'Romance'])).toEqual([
      'fantasy',
      'horror',
      'mystery',
    ]);
  });

  it('gives a novel no non-fiction genre', () => {
    expect(mapSubjectsToGenres(['History', 'Drama', 'Sailors, fiction'])).toEqual(['fiction']);
  });

  it('ignores a stray fiction subject on a non-fiction book', () => {
    expect(mapSubjectsToGenres(['Fiction', 'Biography', 'Memoirs'])).toEqual(['biography']);
  });
});
