import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { findBook } from '@/database/bookReads';
import type { Database } from '@/database/schema';
import { clearWatchNotice, findPendingWatchNotice } from '@/database/watchRepository';
import { getWatchDurationMin, type WatchNotice, type WatchPayload } from '@/domain/watchSession';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';
import { useFinishPrompt } from '@/queries/useFinishPrompt';

/** Shows the pending notices one at a time. Each is cleared only after the reader answers it. */
export function useWatchNotices(): void {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useLocalization();
  const dialog = useDialog();
  const offerFinish = useFinishPrompt();
  // Structural sharing keeps `pendingNotice` identical until it is cleared.
  const { data: pendingNotice } = useDatabaseQuery(['watchNotice'], findPendingWatchNotice);

  async function showNotAddedDialog(message: string): Promise<void> {
    await dialog.askConfirmation({
      title: t('watchSync.notAddedTitle'),
      message,
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  }

  function formatBookDeletedMessage(payload: WatchPayload): string {
    return t('watchSync.bookDeleted', {
      title: payload.bookTitle,
      duration: formatDuration(getWatchDurationMin(payload)),
      date: formatDate(payload.localDate),
    });
  }

  async function showNotice(database: Database, notice: WatchNotice): Promise<void> {
    switch (notice.kind) {
      case 'malformed':
        return showNotAddedDialog(t('watchSync.malformed'));
      case 'bookDeleted':
        return showNotAddedDialog(formatBookDeletedMessage(notice.payload));
      case 'lastPageReached': {
        const book = await findBook(database, notice.bookId);
        if (book !== null) await offerFinish(book);
      }
    }
  }

  const { mutate: resolveNotice } = useDatabaseMutation(async (context, notice: WatchNotice) => {
    await showNotice(context.database, notice);
    await clearWatchNotice(context, notice);
  });

  useEffect(() => {
    if (pendingNotice) resolveNotice(pendingNotice.notice);
  }, [pendingNotice, resolveNotice]);
}
