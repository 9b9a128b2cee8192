import { getCollageLayout, MAX_COLLAGE_TILE_COUNT } from './collageLayout';

const COLLAGE_WIDTH = 300;

function buildTiles(tileCount: number) {
  return Array.from({ length: tileCount }, (_, index) => index + 1);
}

const TILE_LISTS = buildTiles(MAX_COLLAGE_TILE_COUNT).map(buildTiles);

describe('getCollageLayout', () => {
  it.each([
    { tileCount: 1, expectedLengths: [1] },
    { tileCount: 2, expectedLengths: [2] },
    { tileCount: 7, expectedLengths: [4, 3] },
    { tileCount: 13, expectedLengths: [4, 5, 4] },
    { tileCount: 40, expectedLengths: [8, 8, 8, 8, 8] },
    { tileCount: MAX_COLLAGE_TILE_COUNT, expectedLengths: [9, 9, 9, 9, 9, 9] },
  ])('arranges $tileCount tiles in rows of $expectedLengths', ({ tileCount, expectedLengths }) => {
    const { rows } = getCollageLayout(buildTiles(tileCount), COLLAGE_WIDTH);

    expect(rows.map((row) => row.length)).toEqual(expectedLengths);
  });

  it('keeps every tile in order', () => {
    for (const tiles of TILE_LISTS) {
      expect(getCollageLayout(tiles, COLLAGE_WIDTH).rows.flat()).toEqual(tiles);
    }
  });

  it('never exceeds collageWidth', () => {
    for (const tiles of TILE_LISTS) {
      const { rows, tileWidth, gap } = getCollageLayout(tiles, COLLAGE_WIDTH);
      const rowWidths = rows.map((row) => Math.round(row.length * (tileWidth + gap) - gap));

      expect(Math.max(...rowWidths)).toBeLessThanOrEqual(COLLAGE_WIDTH);
    }
  });
});
