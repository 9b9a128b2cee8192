import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { downloadBookCover } from '@/database/downloadBookCover';
import type { Book } from '@/domain/book';
import { useServices } from '@/services/ServicesContext';

import { useDatabase } from './DatabaseContext';
import { invalidateDatabaseQueries } from './queryClient';

/**
 * Downloads `book.coverUrl` while `book.coverPath` is null. A failure is silent: the placeholder
 * stays, and the next mount retries. It is a query so that concurrent callers share one download.
 */
export function useCoverDownload(book: Pick<Book, 'id' | 'coverPath' | 'coverUrl'>): void {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const pendingUrl = book.coverPath === null ? book.coverUrl : null;

  async function downloadPendingCover(coverUrl: string): Promise<boolean> {
    const isCoverSet = await downloadBookCover(
      { ...services, database },
      { bookId: book.id, coverUrl },
    );
    if (isCoverSet) await invalidateDatabaseQueries(queryClient);
    return isCoverSet;
  }

  useQuery({
    queryKey: ['coverDownload', book.id, pendingUrl],
    queryFn: pendingUrl === null ? skipToken : () => downloadPendingCover(pendingUrl),
    gcTime: 0,
  });
}
