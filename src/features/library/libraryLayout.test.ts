import { buildBooks } from '@tests/builders';

import { getGridLayout, getSpineWidth, groupBooksIntoRows } from './libraryLayout';

const VIEWPORT = { width: 390, fontScale: 1 };

describe('getGridLayout', () => {
  it.each([
    { width: 320, fontScale: 1, columnCount: 2 },
    { width: 390, fontScale: 1, columnCount: 3 },
    { width: 430, fontScale: 0.8, columnCount: 3 },
    { width: 390, fontScale: 1.35, columnCount: 2 },
    { width: 320, fontScale: 3.1, columnCount: 1 },
  ])(
    'has columnCount $columnCount at width $width and fontScale $fontScale',
    ({ columnCount, ...viewport }) => {
      expect(getGridLayout(viewport).columnCount).toBe(columnCount);
    },
  );

  it('limits coverWidth in a single column', () => {
    expect(getGridLayout({ width: 390, fontScale: 3.1 })).toMatchObject({
      cellWidth: 350,
      coverWidth: 170,
    });
  });
});

describe('getSpineWidth', () => {
  it.each([
    [1, 24],
    [null, 28],
    [450, 36],
    [99_999, 48],
  ])('maps pageCount %s to width %s', (pageCount, expectedWidth) => {
    expect(getSpineWidth(pageCount, 1)).toBe(expectedWidth);
  });
});

describe('groupBooksIntoRows', () => {
  it('fills each grid row before the next', () => {
    const rows = groupBooksIntoRows(buildBooks(7), 'grid', VIEWPORT);

    expect(rows.map((row) => row.length)).toEqual([3, 3, 1]);
  });

  it('starts a new row when the next spine exceeds the width', () => {
    const rows = groupBooksIntoRows(buildBooks(10, { pageCount: 900 }), 'spines', VIEWPORT);

    expect(rows.map((row) => row.length)).toEqual([7, 3]);
  });
});
