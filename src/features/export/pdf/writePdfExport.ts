import type { PrintService } from '@/services/sharing';
import type { TaskOptions } from '@/services/taskOptions';

import { buildJournalHtml, type JournalContext } from './buildJournalHtml';
import { loadFontFaceRules } from './journalFonts';

/** The remainder stands for the system's PDF renderer, which reports no progress. */
const HTML_PROGRESS_FRACTION = 0.9;

export async function writePdfExport(
  context: JournalContext & { printing: PrintService },
  outputUri: string,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const fontFaceRules = await loadFontFaceRules(context.printing);
  // One transaction, so that a watch session cannot move a book between two chapters meanwhile.
  const html = await context.database.transaction().execute((transaction) =>
    buildJournalHtml({ ...context, database: transaction }, fontFaceRules, {
      signal,
      onProgress: (fraction) => onProgress(fraction * HTML_PROGRESS_FRACTION),
    }),
  );
  await context.printing.writePdf(html, outputUri);
}
