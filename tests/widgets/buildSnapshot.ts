import {
  buildWidgetSnapshot,
  type WidgetSnapshotInput,
} from '@/features/widgets/buildWidgetSnapshot';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

import { buildBook } from '../builders';

const { t } = createI18n('en');

/** By default: a Pro reader in 2026, on page 134 of 209 of Persuasion, with 24 of 30 books read. */
export function buildSnapshot(overrides: Partial<WidgetSnapshotInput> = {}) {
  return buildWidgetSnapshot({
    currentBook: buildBook({ id: 'persuasion', currentPage: 134, pageCount: 209 }),
    coverUri: null,
    year: 2026,
    goalProgress: { finishedCount: 24, targetBooks: 30 },
    nextYearGoalProgress: { finishedCount: 0, targetBooks: null },
    proDeadline: new Date(2027, 5, 18),
    themePreference: 'system',
    localization: { ...createFormatters('en', t), language: 'en', t },
    ...overrides,
  });
}
