import { SHARED_HEADERS } from '@/domain/csv/headers';

import { cleanMultilineText, cleanName, splitAuthorNames, splitNames } from '../values/cellText';
import { convertReviewToText } from '../values/reviewText';
import { readShelving } from '../values/shelving';

import type { SourceFormat } from './sourceFormat';

/** Also reads a table that a reader typed, which can have Authors, Status and Shelves columns. */
export const GOODREADS_FORMAT: SourceFormat = {
  headers: {
    ...SHARED_HEADERS,
    binding: 'Binding',
    privateNotes: 'Private Notes',
    readCount: 'Read Count',
  },

  readFields: (getCell) => ({
    title: cleanName(getCell('title')),
    authors: [
      cleanName(getCell('author')),
      ...splitAuthorNames(getCell('authors')),
      ...splitAuthorNames(getCell('additionalAuthors')),
    ].filter((name, index, names) => name !== '' && names.indexOf(name) === index),
    ...readShelving(
      getCell('exclusiveShelf') || getCell('status'),
      splitNames(getCell('bookshelves') || getCell('shelves').replaceAll(';', ',')),
    ),
    notes: [convertReviewToText(getCell('review')), getCell('privateNotes')]
      .map(cleanMultilineText)
      .filter((text) => text !== '')
      .join('\n\n'),
    quoteTexts: [],
  }),
};
