import type { BookStatus } from '@/domain/book';

import { cleanName, toKeyword } from './cellText';
import { memoizeByText } from './memoizeByText';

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
    '(not|never|didnt|couldnt|cant|wont)(goingto|gonna)?(finish|complete)',
    'unfinish|abandon|abbandon|abgebrochen|discontinued',
    '(gave|given?)up',
    '^(dropped|quit|stopped|ditched|aborted)(reading|books)?$',
  ].join('|'),
);

interface Shelving {
  status: BookStatus | null;
  shelfNames: string[];
}

const getShelfKeyword = memoizeByText(toKeyword);

function parseStatusKeyword(keyword: string): BookStatus | null {
  return STATUSES_BY_KEYWORD.get(keyword) ?? (DNF_KEYWORD.test(keyword) ? 'dnf' : null);
}

function isStatusName(name: string): boolean {
  return parseStatusKeyword(getShelfKeyword(name)) !== null;
}

/**
 * Separates the status from the shelves. An unknown status becomes a shelf, and a status that
 * `listedNames` repeats does not. Without a `statusCell`, the status comes from `listedNames`.
 */
export function readShelving(statusCell: string, listedNames: string[]): Shelving {
  const statusName = cleanName(statusCell) || (listedNames.find(isStatusName) ?? '');
  const statusKeyword = getShelfKeyword(statusName);
  const status = parseStatusKeyword(statusKeyword);

  const shelfNames = listedNames.filter((name) => {
    const keyword = getShelfKeyword(name);
    const isRepeatedStatus = status !== null && keyword === statusKeyword;
    return !isRepeatedStatus && !BUILT_IN_SHELF_KEYWORDS.has(keyword);
  });
  const isCustomShelf = status === null && statusKeyword !== '';
  return { status, shelfNames: isCustomShelf ? [...shelfNames, statusName] : shelfNames };
}
