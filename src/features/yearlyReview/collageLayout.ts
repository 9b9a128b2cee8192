import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';

/** Fills six rows of nine. */
export const MAX_COLLAGE_TILE_COUNT = 54;

const MAX_ROW_COUNT = 6;
/** Fractions of the collage's width. */
const MAX_COLLAGE_HEIGHT_RATIO = 0.96;
const MAX_TILE_WIDTH_RATIO = 0.5;
/** A fraction of a tile's width. */
const GAP_RATIO = 0.1;

export interface CollageLayout<Tile> {
  rows: Tile[][];
  tileWidth: number;
  gap: number;
}

function getTileWidth(tileCount: number, rowCount: number, collageWidth: number): number {
  const columnCount = Math.ceil(tileCount / rowCount);
  const widthInTiles = columnCount + (columnCount - 1) * GAP_RATIO;
  const heightInTiles = rowCount * COVER_HEIGHT_RATIO + (rowCount - 1) * GAP_RATIO;
  return (
    collageWidth *
    Math.min(1 / widthInTiles, MAX_COLLAGE_HEIGHT_RATIO / heightInTiles, MAX_TILE_WIDTH_RATIO)
  );
}

/** Uses the row count that gives the largest tiles. Row lengths differ by at most one. */
export function getCollageLayout<Tile>(tiles: Tile[], collageWidth: number): CollageLayout<Tile> {
  const tileWidths = Array.from({ length: MAX_ROW_COUNT }, (_, index) =>
    getTileWidth(tiles.length, index + 1, collageWidth),
  );
  const tileWidth = Math.max(...tileWidths);
  const rowCount = tileWidths.indexOf(tileWidth) + 1;
  const tilesPerRow = tiles.length / rowCount;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    tiles.slice(Math.round(rowIndex * tilesPerRow), Math.round((rowIndex + 1) * tilesPerRow)),
  );
  return { rows, tileWidth, gap: tileWidth * GAP_RATIO };
}
