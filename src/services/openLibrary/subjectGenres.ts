import type { GenreId } from '@/domain/genres';

const MAX_GENRE_COUNT = 3;

/** Splits a compound subject such as "Fiction, romance, general" or "TRAVEL / Europe". */
const TERM_SEPARATOR = /,|\/|--|[()]/;

type GenreTerms = [genre: GenreId, terms: string[]];

const FICTION_GENRES: GenreTerms[] = [
  ['fantasy', ['fantasy', 'fantasy fiction', 'epic fantasy']],
  ['historicalFiction', ['historical fiction', 'historical']],
  ['horror', ['horror', 'horror fiction', 'horror tales', 'horror stories', 'ghost stories']],
  [
    'mystery',
    ['mystery', 'mystery fiction', 'mystery & detective', 'detective and mystery stories'],
  ],
  ['romance', ['romance', 'romance fiction', 'love stories']],
  ['scienceFiction', ['science fiction', 'science-fiction', 'dystopias', 'dystopian']],
  ['shortStories', ['short stories']],
  ['thriller', ['thriller', 'thrillers', 'suspense', 'suspense fiction', 'spy stories']],
];

/** Novels often carry these subjects as topics or for their adaptations. */
const NON_FICTION_GENRES: GenreTerms[] = [
  ['art', ['art', 'painting', 'photography', 'architecture']],
  ['biography', ['biography', 'autobiography', 'biography & autobiography', 'memoir', 'memoirs']],
  ['business', ['business', 'business & economics', 'economics', 'management']],
  ['cooking', ['cooking', 'cookery', 'cookbooks']],
  ['drama', ['drama', 'plays']],
  ['essays', ['essays']],
  ['history', ['history', 'world history']],
  ['nature', ['nature', 'natural history', 'ecology']],
  ['philosophy', ['philosophy', 'ethics']],
  ['poetry', ['poetry', 'poems', 'epic poetry']],
  ['politics', ['politics', 'political science', 'politics and government']],
  ['psychology', ['psychology', 'cognitive psychology']],
  ['religion', ['religion', 'theology', 'spirituality']],
  ['science', ['science', 'physics', 'biology', 'astronomy', 'mathematics']],
  ['selfHelp', ['self-help', 'self-actualization', 'personal growth']],
  ['travel', ['travel', 'description and travel']],
];

const UNRESTRICTED_GENRES: GenreTerms[] = [
  ['classics', ['classics', 'classic literature', 'fiction classics']],
  ['adventure', ['adventure', 'adventure stories', 'action & adventure']],
  ['children', ["children's fiction", "children's stories", 'juvenile fiction', 'picture books']],
  ['comics', ['comics', 'comic books', 'graphic novels', 'comics & graphic novels', 'manga']],
  ['humour', ['humor', 'humour', 'humorous', 'humorous stories', 'satire']],
  ['youngAdult', ['young adult', 'young adult fiction']],
];

const FICTION_TERMS = ['fiction', 'novel', 'novels', 'literary fiction'];

/** Returns the genres that the most `subjects` name. Drops every other subject. */
export function mapSubjectsToGenres(subjects: string[]): GenreId[] {
  const subjectTerms = subjects
    .flatMap((subject) => subject.toLowerCase().split(TERM_SEPARATOR))
    .map((term) => term.trim().replace(/\.$/, ''));

  function countMatches(terms: string[]): number {
    return subjectTerms.filter((term) => terms.includes(term)).length;
  }

  function rankGenres(candidates: GenreTerms[]): GenreId[] {
    return candidates
      .map(([genre, terms]) => ({ genre, matchCount: countMatches(terms) }))
      .filter(({ matchCount }) => matchCount > 0)
      .sort((first, second) => second.matchCount - first.matchCount)
      .map(({ genre }) => genre);
  }

  const fictionCount = countMatches([
    ...FICTION_TERMS,
    ...FICTION_GENRES.flatMap(([, terms]) => terms),
  ]);
  const isFiction =
    fictionCount > 0 &&
    NON_FICTION_GENRES.every(([, terms]) => countMatches(terms) <= fictionCount);
  const genres: GenreId[] = isFiction
    ? [...rankGenres([...UNRESTRICTED_GENRES, ...FICTION_GENRES]), 'fiction']
    : rankGenres([...UNRESTRICTED_GENRES, ...NON_FICTION_GENRES]);
  return genres.slice(0, MAX_GENRE_COUNT);
}
