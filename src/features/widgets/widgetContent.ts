import type { TFunction } from 'i18next';

import type { Book } from '@/domain/book';
import { getProgressPercent } from '@/domain/bookProgress';
import type { GoalProgress } from '@/domain/goal';
import type { LanguageTag } from '@/domain/languages';
import { getTitleInitials } from '@/domain/titleInitials';
import type { Formatters } from '@/i18n/formatters';
import type { BookContent, GoalContent, MessageContent } from '@/services/widgets';
import { COVER_FOIL_COLOR, getPlaceholderDesign } from '@/themes/placeholderCover';

export interface WidgetLocalization extends Formatters {
  language: LanguageTag;
  t: TFunction;
}

const STATS_URL = 'deckle://stats';

const MESSAGES = {
  locked: { symbol: 'lock', url: 'deckle://paywall' },
  noBook: { symbol: 'book.closed', url: 'deckle://library' },
  noGoal: { symbol: 'target', url: STATS_URL },
} as const;

export function buildMessageContent(
  name: keyof typeof MESSAGES,
  { t }: WidgetLocalization,
): MessageContent {
  return { type: 'message', text: t(`widgets.${name}`), ...MESSAGES[name] };
}

function formatPage({ currentPage, pageCount }: Book, { t }: WidgetLocalization): string {
  return pageCount === null
    ? t('widgets.page', { page: currentPage })
    : t('common.pageOfTotal', { page: currentPage, total: pageCount });
}

export function buildBookContent(book: Book, localization: WidgetLocalization): BookContent {
  const percent = getProgressPercent(book);
  const progress =
    percent === null
      ? { progressText: formatPage(book, localization) }
      : { progressText: localization.formatPercent(percent), fraction: percent / 100 };

  return {
    type: 'book',
    url: `deckle://book/${book.id}`,
    title: book.title,
    placeholder: {
      initials: getTitleInitials(book.title),
      clothColor: getPlaceholderDesign(book.title).color,
      foilColor: COVER_FOIL_COLOR,
    },
    ...progress,
  };
}

export function buildDetailedBookContent(
  book: Book,
  goal: GoalContent | MessageContent,
  localization: WidgetLocalization,
): BookContent {
  const { t, language, formatList } = localization;
  return {
    ...buildBookContent(book, localization),
    details: {
      heading: t('common.nowReading').toLocaleUpperCase(language),
      authors: formatList(book.authors),
      pageText: formatPage(book, localization),
      ...(goal.type === 'goal' && { goal }),
    },
  };
}

export function buildGoalContent(
  year: number,
  { finishedCount, targetBooks }: GoalProgress,
  localization: WidgetLocalization,
): GoalContent | MessageContent {
  if (targetBooks === null) return buildMessageContent('noGoal', localization);

  const { t, language, formatDigits, formatNumber } = localization;
  return {
    type: 'goal',
    url: STATS_URL,
    heading: t('widgets.goalHeading', { year: formatDigits(year) }).toLocaleUpperCase(language),
    fraction: Math.min(1, finishedCount / targetBooks),
    countText: formatNumber(finishedCount),
    targetText: t('widgets.goalTarget', { target: targetBooks }),
    ratioText: `${formatNumber(finishedCount)}/${formatNumber(targetBooks)}`,
    summary: t('widgets.goalSummary', { finished: finishedCount, count: targetBooks }),
  };
}
