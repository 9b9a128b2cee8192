import { unescapeFormula } from '@/domain/csv/formulaEscape';
import { EXPORT_HEADERS } from '@/domain/csv/headers';
import { COMMA_LIST, PIPE_LIST, SEMICOLON_LIST } from '@/domain/csv/listCell';

import { cleanName, removeControlCharacters } from '../values/cellText';
import { readShelving } from '../values/shelving';

import type { CellGetter, SourceFormat } from './sourceFormat';

/** Deckle's own export. Its text is not HTML, and a shelf may have the name of a status. */
export const DECKLE_FORMAT: SourceFormat = {
  headers: EXPORT_HEADERS,

  readFields(getCell) {
    const getText: CellGetter = (column) =>
      removeControlCharacters(unescapeFormula(getCell(column)));
    const { status, shelfNames } = readShelving(getText('status') || getText('exclusiveShelf'), '');

    return {
      title: cleanName(getText('title')),
      authors: [
        getText('author'),
        ...COMMA_LIST.splitItems(getText('additionalAuthors') || getText('authors')),
      ]
        .map(cleanName)
        .filter((name) => name !== ''),
      status,
      shelfNames: [...shelfNames, ...SEMICOLON_LIST.splitItems(getText('shelves')).map(cleanName)],
      notes: getText('review').trim() === '' ? '' : getText('review'),
      quoteTexts: PIPE_LIST.splitItems(getText('quotes')),
    };
  },
};
