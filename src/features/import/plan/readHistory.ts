import type { BookFields, PastRead } from '@/domain/book';

import type { DateOrder } from '../values/dates';

import type { ImportEntry } from './readEntry';

type ReadDates = Pick<PastRead, 'startedAt' | 'finishedAt'>;

export interface ReadHistory extends Pick<BookFields, 'startedAt' | 'finishedAt' | 'dnfAt'> {
  pastReads: ReadDates[];
}

const UNDATED_READ: ReadDates = { startedAt: null, finishedAt: null };

function getLatestDate({ startedAt, finishedAt }: ReadDates): string {
  return finishedAt ?? startedAt ?? '';
}

/** Returns the reads of a Dates Read cell that have a date, oldest first. */
function listRangeReads({ readRanges }: ImportEntry, dateOrder: DateOrder): ReadDates[] {
  if (readRanges.length === 0) return [];
  return readRanges
    .map(({ start, end }) => ({
      startedAt: start?.[dateOrder] ?? null,
      finishedAt: end?.[dateOrder] ?? null,
    }))
    .filter((read) => getLatestDate(read) !== '')
    .sort((first, second) => getLatestDate(first).localeCompare(getLatestDate(second)));
}

/** Returns the reads that the entry has dates for, oldest first. The last one is the current read. */
function listDatedReads(entry: ImportEntry, dateOrder: DateOrder): ReadDates[] {
  const dateRead = entry.dateRead?.[dateOrder] ?? null;
  const reads = listRangeReads(entry, dateOrder);
  const earlierReads = reads.slice(0, -1);
  const latestRead = reads.at(-1) ?? UNDATED_READ;

  if (dateRead === null || earlierReads.some(({ finishedAt }) => finishedAt === dateRead)) {
    return [...earlierReads, latestRead];
  }
  if (entry.status === 'finished' || entry.status === 'dnf') {
    const isUnlistedRead =
      entry.readCount > reads.length && dateRead > (latestRead.finishedAt ?? dateRead);
    if (isUnlistedRead) return [...reads, { startedAt: null, finishedAt: dateRead }];
    return [...earlierReads, { ...latestRead, finishedAt: latestRead.finishedAt ?? dateRead }];
  }
  // The current read has not ended, so Date Read belongs to a past read.
  return latestRead.finishedAt === dateRead
    ? [...reads, UNDATED_READ]
    : [...earlierReads, { startedAt: null, finishedAt: dateRead }, latestRead];
}

/** Distributes the entry's dates and read count over the current read and the past reads. */
export function getReadHistory(entry: ImportEntry, dateOrder: DateOrder): ReadHistory {
  const { status, readCount } = entry;
  const datedReads = listDatedReads(entry, dateOrder);
  const { startedAt, finishedAt } = datedReads.at(-1) ?? UNDATED_READ;
  const undatedReadCount = Math.max(0, readCount - datedReads.length);

  return {
    startedAt: status === 'want' ? null : startedAt,
    finishedAt: status === 'finished' ? finishedAt : null,
    dnfAt: status === 'dnf' ? finishedAt : null,
    pastReads: [
      ...new Array<ReadDates>(undatedReadCount).fill(UNDATED_READ),
      ...datedReads.slice(0, -1),
    ],
  };
}
