import { SHARED_HEADERS } from '@/domain/csv/headers';

import { cleanMultilineText, cleanName, splitAuthorNames } from '../values/cellText';
import { convertLineBreakTags, convertReviewToText } from '../values/reviewText';
import { readShelving } from '../values/shelving';

import type { CellGetter, SourceFormat } from './sourceFormat';

function joinNotes(review: string, privateNotes: string): string {
  const reviewText = review === '' ? '' : cleanMultilineText(convertReviewToText(review));
  if (privateNotes === '') return reviewText;
  return `${reviewText}\n\n${cleanMultilineText(convertLineBreakTags(privateNotes))}`.trim();
}

function readAuthors(getCell: CellGetter): string[] {
  const firstAuthor = cleanName(getCell('author'));
  if (getCell('authors') === '' && getCell('additionalAuthors') === '') {
    return firstAuthor === '' ? [] : [firstAuthor];
  }
  return [firstAuthor]
    .concat(splitAuthorNames(getCell('authors')), splitAuthorNames(getCell('additionalAuthors')))
    .filter((name, index, names) => name !== '' && names.indexOf(name) === index);
}

/** Also reads a table that a reader typed, which can have Authors, Status and Shelves columns. */
export const GOODREADS_FORMAT: SourceFormat = {
  headers: {
    ...SHARED_HEADERS,
    binding: 'Binding',
    privateNotes: 'Private Notes',
    readCount: 'Read Count',
  },

  readFields(getCell) {
    const { status, shelfNames } = readShelving(
      getCell('exclusiveShelf') || getCell('status'),
      getCell('bookshelves') || getCell('shelves').replaceAll(';', ','),
    );
    return {
      title: cleanName(getCell('title')),
      authors: readAuthors(getCell),
      status,
      shelfNames,
      notes: joinNotes(getCell('review'), getCell('privateNotes')),
      quoteTexts: [],
    };
  },
};
