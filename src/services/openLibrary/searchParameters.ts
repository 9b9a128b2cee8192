import { collapseWhitespace, countCharacters } from '@/domain/text';

const LUCENE_PUNCTUATION = /[+\-&|!(){}[\]^"~*?:\\/]/g;
const LUCENE_OPERATORS = /\b(AND|OR|NOT)\b/g;
const MIN_QUERY_LENGTH = 3;

/** Returns the `/search.json` parameter that searches for `query` as plain text. */
export function buildTextParameter(query: string): { q: string } | { title: string } {
  const text = collapseWhitespace(query.replace(LUCENE_PUNCTUATION, ' ')).replace(
    LUCENE_OPERATORS,
    (operator) => operator.toLowerCase(),
  );
  // The server answers these values of `q` with status 422, but accepts them as `title`.
  const isRejectedQuery = countCharacters(text) < MIN_QUERY_LENGTH || text.toLowerCase() === 'the';
  return isRejectedQuery ? { title: text } : { q: text };
}
