import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/Text';
import {
  getLocalMonthIndex,
  getLocalYear,
  getMonthRange,
  parseLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import { MONTHS_PER_YEAR, type ReadingDay } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { listCalendarWeeks, listWeekdays } from '../calendarWeeks';

import { CalendarRow, type CalendarCell } from './CalendarRow';
import { StatsCard } from './StatsCard';

interface CalendarCardProps {
  year: number;
  today: LocalDate;
  readingDays: ReadingDay[];
}

/** Returns the current month, or in another year the last month with a session. */
function getInitialMonthIndex({ year, today, readingDays }: CalendarCardProps): number {
  const date = year === getLocalYear(today) ? today : readingDays.at(-1)?.date;
  return date === undefined ? 0 : getLocalMonthIndex(date);
}

export function CalendarCard({ year, today, readingDays }: CalendarCardProps): ReactNode {
  const { t } = useTranslation();
  const localization = useLocalization();
  const { firstWeekday, formatDuration, formatMonth, formatWeekday } = localization;
  const [monthIndex, setMonthIndex] = useState(getInitialMonthIndex({ year, today, readingDays }));
  const monthRange = getMonthRange(year, monthIndex);
  const monthDays = readingDays.filter(({ date }) => getLocalMonthIndex(date) === monthIndex);
  const monthMinutes = monthDays.reduce((sum, { minutes }) => sum + minutes, 0);

  function showMonth(newMonthIndex: number): void {
    setMonthIndex(newMonthIndex);
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonthIndex, 'wide'));
  }

  function toCell(date: LocalDate | null): CalendarCell {
    if (date === null) return { text: '' };
    const { formatDate, formatDigits, formatList } = localization;
    const readingDay = monthDays.find((day) => day.date === date);
    return {
      text: formatDigits(parseLocalDate(date).getDate()),
      label: readingDay && formatList([formatDate(date), formatDuration(readingDay.minutes)]),
      isMarked: readingDay !== undefined,
      isToday: date === today,
    };
  }

  return (
    <StatsCard title={t('stats.calendar')}>
      <View className="flex-row flex-wrap items-center justify-end">
        <View accessible className="max-w-full grow">
          <Text variant="overline" color="accent">
            {formatMonth(monthIndex, 'wide')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {localization.formatDetails([
              t('stats.dayCount', { count: monthDays.length }),
              monthMinutes > 0 ? formatDuration(monthMinutes) : null,
            ])}
          </Text>
        </View>
        <View className="flex-row">
          <IconButton
            label={t('stats.previousMonth')}
            icon={ArrowLeft01Icon}
            isDirectional
            disabled={monthIndex === 0}
            onPress={() => showMonth(monthIndex - 1)}
          />
          <IconButton
            label={t('stats.nextMonth')}
            icon={ArrowRight01Icon}
            isDirectional
            disabled={monthIndex === MONTHS_PER_YEAR - 1 || monthRange.lastDate >= today}
            onPress={() => showMonth(monthIndex + 1)}
          />
        </View>
      </View>
      <View className="gap-1">
        <CalendarRow
          cells={listWeekdays(firstWeekday).map((weekday) => ({
            text: formatWeekday(weekday, 'narrow'),
          }))}
        />
        {listCalendarWeeks(monthRange, firstWeekday).map((dates, weekIndex) => (
          <CalendarRow key={weekIndex} cells={dates.map(toCell)} />
        ))}
      </View>
    </StatsCard>
  );
}
