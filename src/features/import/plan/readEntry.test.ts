import { importRow } from '@tests/csv/importCsv';

describe('ratings', () => {
  it.each([
    ['3.75', 4],
    ['3.74', 3.5],
    ['3,5', 3.5],
    ['0.25', 0.5],
    ['0.0', null],
    ['4/5', 4],
    ['4 stars', 4],
    ['★★★☆☆', 3],
    ['٤', 4],
  ])('reads %s as %s', async (cell, expectedRating) => {
    expect((await importRow({ 'My Rating': cell })).book.rating).toBe(expectedRating);
  });

  it.each(['8', '-1', 'good'])('counts %s as unreadable', async (cell) => {
    expect(await importRow({ 'My Rating': cell })).toMatchObject({
      book: { rating: null },
      unreadableCounts: { rating: 1 },
    });
  });
});

describe('page counts', () => {
  it.each([
    '1,225',
    '1.225',
    '1\u202f225',
    '1’225',
    '1225.0',
    '1.225,00',
    '1.225E+03',
    '1225 pages',
  ])('reads %s', async (cell) => {
    expect((await importRow({ 'Number of Pages': cell })).book.pageCount).toBe(1225);
  });

  it.each(['12.5', '-3', '100000'])('counts %s as unreadable', async (cell) => {
    expect((await importRow({ 'Number of Pages': cell })).unreadableCounts).toEqual({ count: 1 });
  });

  it.each([
    ['Audio CD', '49', null],
    ['Audio CD', '50', 50],
    ['Paperback', '49', 49],
  ])('reads a %s of %s pages as %s', async (binding, cell, expectedPageCount) => {
    const { book } = await importRow({ Binding: binding, 'Number of Pages': cell });

    expect(book.pageCount).toBe(expectedPageCount);
  });

  it('puts a finished book on its last page', async () => {
    const { book } = await importRow({ 'Exclusive Shelf': 'read', 'Number of Pages': '300' });

    expect(book.currentPage).toBe(300);
  });

  it('counts a current page beyond the page count as unreadable', async () => {
    const result = await importRow({ Status: 'reading', CurrentPage: '301', Pages: '300' });

    expect(result).toMatchObject({ book: { currentPage: 0 }, unreadableCounts: { count: 1 } });
  });
});

describe('ISBNs', () => {
  it.each([
    '="0141439513"',
    '141439513',
    '141 439 513',
    "'0141439513",
    '978-0-14-143951-8',
    '9780141439518.0',
    '9.780141439518E+12',
  ])('reads %s', async (cell) => {
    expect((await importRow({ ISBN: cell })).book.isbn).toBe('9780141439518');
  });

  it.each(['9.78E+12', '9780141439519', 'B00ABCDEFG'])('reads %s as no ISBN', async (cell) => {
    expect((await importRow({ ISBN13: cell })).book.isbn).toBeNull();
  });

  it('ignores a rounded ISBN-13 that has a valid checksum', async () => {
    const { book } = await importRow({ ISBN13: '9780200000000', ISBN: '0141439513' });

    expect(book.isbn).toBe('9780141439518');
  });
});

describe('formats', () => {
  it.each([
    ['Mass Market Paperback', 'print'],
    ['Library Binding', 'print'],
    ['mass_market', 'print'],
    ['Textbook Binding', 'print'],
    ['', 'print'],
    ['Nook', 'ebook'],
    ['E-Book', 'ebook'],
    ['MP3 CD', 'audio'],
    ['Digital Audiobook', 'audio'],
    ['Graphic Novel', 'comic'],
    ['Unknown Binding', 'other'],
  ])('reads %j as %s', async (cell, expectedFormat) => {
    expect((await importRow({ Binding: cell })).book.format).toBe(expectedFormat);
  });
});

describe('text', () => {
  it.each([
    ['repeated spaces', ' Jane \u00a0 Austen', 'Jane Austen'],
    ['a zero-width non-joiner', 'جمال\u200cزاده', 'جمال\u200cزاده'],
    ['a separate accent', 'Bronte\u0308', 'Brontë'],
    ['a control character', 'Austen\0', 'Austen'],
  ])('reads a name with %s', async (_name, cell, expectedName) => {
    expect((await importRow({ Author: cell })).book.authors).toEqual([expectedName]);
  });

  it('keeps a suffix with its author', async () => {
    const { book } = await importRow({ 'Additional Authors': 'Kurt Vonnegut, Jr., Tony Tanner' });

    expect(book.authors).toEqual(['Kurt Vonnegut, Jr.', 'Tony Tanner']);
  });

  it('appends the private notes to the review', async () => {
    const { book } = await importRow({ 'My Review': 'Good.', 'Private Notes': 'Borrowed.' });

    expect(book.notes).toBe('Good.\n\nBorrowed.');
  });

  it('converts the line break tags of the private notes', async () => {
    const { book } = await importRow({ 'Private Notes': 'Borrowed.<br/>Returned.' });

    expect(book.notes).toBe('Borrowed.\nReturned.');
  });

  it('converts a carriage return entity to a line break', async () => {
    const { book } = await importRow({ 'My Review': 'One&#13;&#10;Two' });

    expect(book.notes).toBe('One\nTwo');
  });

  it('reads the headers of a typed table', async () => {
    const { book } = await importRow({ Authors: 'Jane Austen', Status: 'Finished', Rating: '4' });

    expect(book).toMatchObject({ authors: ['Jane Austen'], status: 'finished', rating: 4 });
  });
});
