import {
  fillEmptyBookFields,
  listCoverCandidates,
  type CoverCandidate,
} from '@/database/coverCandidates';
import { downloadBookCover } from '@/database/downloadBookCover';
import type { WriteContext } from '@/database/schema';
import type { Book } from '@/domain/book';
import { MAX_ISBN_BATCH_SIZE, type IsbnMatch } from '@/services/catalogue';
import type { CoverDownloadServices } from '@/services/coverFiles';
import type { RateLimiter } from '@/services/rateLimiter';

/** One failed download is a missing image. This many in a row mean that the server is unavailable. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface CoverSearchProgress {
  /** The `rowId` of the last checked book. A resumed search starts after it. */
  lastRowId: number;
  checkedCount: number;
  coverCount: number;
  genreBookCount: number;
  failedDownloadCount: number;
}

export const INITIAL_PROGRESS: CoverSearchProgress = {
  lastRowId: 0,
  checkedCount: 0,
  coverCount: 0,
  genreBookCount: 0,
  failedDownloadCount: 0,
};

interface CoverSearchContext extends WriteContext, CoverDownloadServices {
  downloadRateLimiter: RateLimiter;
  signal: AbortSignal;
  onProgress(progress: CoverSearchProgress): void;
}

type DownloadResult = 'stored' | 'skipped' | 'failed';

async function downloadPendingCover(
  context: CoverSearchContext,
  { id: bookId, coverPath, coverUrl }: Book,
): Promise<DownloadResult> {
  if (coverPath !== null || coverUrl === null) return 'skipped';
  await context.downloadRateLimiter.acquirePermit();
  try {
    const isCoverSet = await downloadBookCover(context, { bookId, coverUrl }, context.signal);
    return isCoverSet ? 'stored' : 'skipped';
  } catch {
    // A cancelled download leaves the book unchecked, so that a resumed search repeats it.
    context.signal.throwIfAborted();
    return 'failed';
  }
}

/** Yields each candidate after `startRowId` with its match. Makes one request for each batch. */
async function* lookupCandidates(
  { database, catalogue, signal }: CoverSearchContext,
  startRowId: number,
): AsyncGenerator<{ candidate: CoverCandidate; match: IsbnMatch | undefined }> {
  let afterRowId = startRowId;
  while (true) {
    const candidates = await listCoverCandidates(database, {
      afterRowId,
      limit: MAX_ISBN_BATCH_SIZE,
    });
    if (candidates.length === 0) return;

    signal.throwIfAborted();
    const isbns = candidates.map(({ isbn }) => isbn);
    const matches = await catalogue.lookupIsbnBatch(isbns, signal);
    for (const candidate of candidates) {
      signal.throwIfAborted();
      yield { candidate, match: matches.find(({ isbn }) => isbn === candidate.isbn) };
      afterRowId = candidate.rowId;
    }
  }
}

/**
 * Fills the empty covers and genres of the books that `initialProgress` has not checked.
 * Rejects when `context.signal` aborts or the catalogue fails. Completed books stay saved.
 */
export async function runCoverSearch(
  context: CoverSearchContext,
  initialProgress: CoverSearchProgress,
): Promise<void> {
  const progress = { ...initialProgress };
  let consecutiveFailureCount = 0;

  async function applyMatch(bookId: string, match: IsbnMatch): Promise<void> {
    const filled = await fillEmptyBookFields(context, bookId, match);
    if (filled === null) return;
    if (filled.hasNewGenres) progress.genreBookCount++;

    const downloadResult = await downloadPendingCover(context, filled.book);
    if (downloadResult === 'stored') {
      progress.coverCount++;
      consecutiveFailureCount = 0;
    } else if (downloadResult === 'failed') {
      progress.failedDownloadCount++;
      consecutiveFailureCount++;
    }
  }

  for await (const { candidate, match } of lookupCandidates(context, progress.lastRowId)) {
    try {
      if (match !== undefined) await applyMatch(candidate.id, match);
      progress.lastRowId = candidate.rowId;
      progress.checkedCount++;
    } finally {
      context.onProgress({ ...progress });
    }
    if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      throw new Error(`${consecutiveFailureCount} consecutive cover downloads failed`);
    }
  }
}
