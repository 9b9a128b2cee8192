const CLOTH_COLORS = [
  '#6d2a2e',
  '#27423a',
  '#25385a',
  '#7a4a1c',
  '#4b3160',
  '#1f4c55',
  '#803a22',
  '#3b3a38',
  '#4c5526',
  '#6a2c4c',
] as const;

export const COVER_FOIL_COLOR = '#ecd7a4';
export const COVER_HEIGHT_RATIO = 1.5;

/** The patterned area, in a 100 × 150 view box. A whole number of tiles fills it. */
export const COVER_FRAME = { x: 13, y: 10, width: 78, height: 130 };
export const COVER_MEDALLION = { cx: 52, cy: 68, r: 26 };
const TILE_SIZE = 13;

/** Returns SVG path data that repeats `tilePath`, a relative path, over the frame. */
function repeatTile(tilePath: string): string {
  let path = '';
  for (let y = 0; y < COVER_FRAME.height; y += TILE_SIZE) {
    for (let x = 0; x < COVER_FRAME.width; x += TILE_SIZE) {
      path += `M${COVER_FRAME.x + x} ${COVER_FRAME.y + y}${tilePath}`;
    }
  }
  return path;
}

const LATTICE_PATH = repeatTile('l13 13m0-13l-13 13');
const WAVE_PATH = repeatTile('m0 6.5q3.25-5 6.5 0t6.5 0');
const RING_PATH = repeatTile('m0 6.5a6.5 6.5 0 0 0 13 0a6.5 6.5 0 0 0-13 0m6 0h1');
const LEAF_PATH = repeatTile('m4 1q3.4 3.6 0 7.2q-3.4-3.6 0-7.2m5.5 8.4l.9 .9l-.9 .9l-.9-.9z');
const PATTERN_PATHS = [LATTICE_PATH, WAVE_PATH, RING_PATH, LEAF_PATH] as const;

/** Changing it changes the binding of every book. */
const HASH_SEED = 1_234_397;

/** Returns a seeded 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = HASH_SEED;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export interface PlaceholderDesign {
  color: string;
  patternPath: string;
}

/** Returns the same colour and pattern for every book with `title`. */
export function getPlaceholderDesign(title: string): PlaceholderDesign {
  const hash = hashText(title);
  return {
    color: CLOTH_COLORS[(hash >>> 4) % CLOTH_COLORS.length] ?? CLOTH_COLORS[0],
    patternPath: PATTERN_PATHS[(hash >>> 16) % PATTERN_PATHS.length] ?? PATTERN_PATHS[0],
  };
}
