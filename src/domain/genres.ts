/** The translatable genres. A book stores these ids next to genres that the reader typed. */
export const GENRE_IDS = [
  'adventure',
  'art',
  'biography',
  'business',
  'children',
  'classics',
  'comics',
  'cooking',
  'drama',
  'essays',
  'fantasy',
  'fiction',
  'historicalFiction',
  'history',
  'horror',
  'humour',
  'mystery',
  'nature',
  'philosophy',
  'poetry',
  'politics',
  'psychology',
  'religion',
  'romance',
  'science',
  'scienceFiction',
  'selfHelp',
  'shortStories',
  'thriller',
  'travel',
  'youngAdult',
] as const;

export type GenreId = (typeof GENRE_IDS)[number];

export function isGenreId(genre: string): genre is GenreId {
  return GENRE_IDS.some((genreId) => genreId === genre);
}
