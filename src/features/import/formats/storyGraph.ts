import { cleanMultilineText, cleanName, splitAuthorNames, toKeyword } from '../values/cellText';
import { convertReviewToText } from '../values/reviewText';
import { readShelving } from '../values/shelving';

import type { SourceFormat } from './sourceFormat';

export const STORYGRAPH_FORMAT: SourceFormat = {
  headers: {
    title: 'Title',
    authors: 'Authors',
    isbn: 'ISBN/UID',
    binding: 'Format',
    status: 'Read Status',
    rating: 'Star Rating',
    dateAdded: 'Date Added',
    dateRead: 'Last Date Read',
    datesRead: 'Dates Read',
    readCount: 'Read Count',
    review: 'Review',
    bookshelves: 'Tags',
  },

  readFields(getCell) {
    const statusCell = getCell('status');
    const { status, shelfNames } = readShelving(statusCell, getCell('bookshelves'));
    return {
      title: cleanName(getCell('title')),
      authors: splitAuthorNames(getCell('authors') || getCell('author')),
      status: toKeyword(statusCell) === 'paused' ? 'reading' : status,
      shelfNames,
      notes: cleanMultilineText(convertReviewToText(getCell('review'))),
      quoteTexts: [],
    };
  },
};
