import type { Book } from '@/domain/book';
import { canUseFeature } from '@/domain/entitlement';
import type { GoalProgress } from '@/domain/goal';
import type { Settings } from '@/domain/settings';
import type { WidgetEntry, WidgetSnapshot } from '@/services/widgets';

import {
  buildBookContent,
  buildDetailedBookContent,
  buildGoalContent,
  buildMessageContent,
  type WidgetLocalization,
} from './widgetContent';
import { buildWidgetPalettes } from './widgetPalettes';

export interface WidgetSnapshotInput {
  currentBook: Book | null;
  coverUri: string | null;
  year: number;
  goalProgress: GoalProgress;
  nextYearGoalProgress: GoalProgress;
  /** The time at which Pro ends, or null if it is not active now. */
  proDeadline: Date | null;
  themePreference: Settings['theme'];
  localization: WidgetLocalization;
}

function buildEntry(input: WidgetSnapshotInput, startsAtMs: number): WidgetEntry {
  const { currentBook, proDeadline, localization } = input;
  const noBook = buildMessageContent('noBook', localization);
  const freeBook = currentBook ? buildBookContent(currentBook, localization) : noBook;

  const isPro = proDeadline !== null && startsAtMs < proDeadline.getTime();
  // Only the addBook feature depends on bookCount.
  if (!canUseFeature('allWidgets', { isPro, bookCount: 0 })) {
    const locked = buildMessageContent('locked', localization);
    return { startsAtMs, freeBook, book: locked, goal: locked };
  }

  const year = new Date(startsAtMs).getFullYear();
  const goalProgress = year === input.year ? input.goalProgress : input.nextYearGoalProgress;
  const goal = buildGoalContent(year, goalProgress, localization);
  const book = currentBook ? buildDetailedBookContent(currentBook, goal, localization) : noBook;
  return { startsAtMs, freeBook, book, goal };
}

/**
 * Returns what the widgets show now, and after the two changes that can happen while the app is
 * closed: the start of the next year and the end of Pro.
 */
export function buildWidgetSnapshot(input: WidgetSnapshotInput): WidgetSnapshot {
  const { year, proDeadline } = input;
  const startDates = [new Date(year, 0, 1)];
  if (proDeadline !== null) {
    const nextYearStart = new Date(year + 1, 0, 1);
    if (nextYearStart < proDeadline) startDates.push(nextYearStart);
    startDates.push(proDeadline);
  }

  return {
    coverUri: input.coverUri,
    palettes: buildWidgetPalettes(input.themePreference),
    entries: startDates.map((startDate) => buildEntry(input, startDate.getTime())),
  };
}
