import { SHARED_HEADERS } from '@/domain/csv/headers';

import { cleanMultilineText, cleanName, splitAuthorNames, splitNames } from '../values/cellText';
import { convertReviewToText } from '../values/reviewText';
import { readShelving } from '../values/shelving';

import type { CellGetter, SourceFormat } from './sourceFormat';

function joinNotes(review: string, privateNotes: string): string {
  if (review === '' && privateNotes === '') return '';
  return [convertReviewToText(review), privateNotes]
    .map(cleanMultilineText)
    .filter((text) => text !== '')
    .join('\n\n');
}

function readAuthors(getCell: CellGetter): string[] {
  const firstAuthor = cleanName(getCell('author'));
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
      splitNames(getCell('bookshelves') || getCell('shelves').replaceAll(';', ',')),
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
