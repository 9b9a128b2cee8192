import type { BookStatus } from '@/domain/book';
import { memoize } from '@/domain/memoize';

import { cleanName, splitNames, toKeyword } from './cellText';

const STATUSES_BY_KEYWORD = new Map<string, BookStatus>([
  ['read', 'finished'],
  ['finished', 'finished'],
  ['currentlyreading', 'reading'],
  ['reading', 'reading'],
  ['toread', 'want'],
  ['wanttoread', 'want'],
  ['want', 'want'],
]);

const BUILT_IN_SHELF_KEYWORDS = new Set(['read', 'currentlyreading', 'toread']);

const DNF_KEYWORD = new RegExp(
  [
    '^dnf|dnf(e?d|s)?$',
    '(not|never|didnt|couldnt|cant|wont|unableto|failedto)(goingto|gonna)?(finish|complete)',
    'unfinish|abandon|abbandon|abgebrochen|nichtbeendet|noterminad|discontinued',
    '(gave|given?)up',
    '^(dropped|quit|stopped|ditched|aborted|incomplete)(reading|books)?$',
  ].join('|'),
);

interface Shelving {
  status: BookStatus | null;
  shelfNames: string[];
}

function parseStatusKeyword(keyword: string): BookStatus | null {
  return STATUSES_BY_KEYWORD.get(keyword) ?? (DNF_KEYWORD.test(keyword) ? 'dnf' : null);
}

function isStatusName(name: string): boolean {
  return parseStatusKeyword(toKeyword(name)) !== null;
}

function parseShelving(statusCell: string, shelvesCell: string): Shelving {
  const listedNames = splitNames(shelvesCell);
  const statusName = cleanName(statusCell) || (listedNames.find(isStatusName) ?? '');
  const statusKeyword = toKeyword(statusName);
  const status = parseStatusKeyword(statusKeyword);

  const shelfNames = listedNames.filter((name) => {
    const keyword = toKeyword(name);
    const isRepeatedStatus = status !== null && keyword === statusKeyword;
    return !isRepeatedStatus && !BUILT_IN_SHELF_KEYWORDS.has(keyword);
  });
  const isCustomShelf = status === null && statusKeyword !== '';
  return { status, shelfNames: isCustomShelf ? [...shelfNames, statusName] : shelfNames };
}

const getShelvesParser = memoize((statusCell: string) =>
  memoize((shelvesCell: string) => parseShelving(statusCell, shelvesCell)),
);

/**
 * Separates the status from the shelves. An unknown status becomes a shelf, and a status that
 * `shelvesCell` repeats does not. Without a `statusCell`, the status comes from `shelvesCell`.
 */
export function readShelving(statusCell: string, shelvesCell: string): Shelving {
  return getShelvesParser(statusCell)(shelvesCell);
}
