import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';

import { parseLocalDate, toLocalDate, type DateRange, type LocalDate } from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/stats';

const DAY_OFFSETS = Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => dayOffset);

/** Returns the seven weekday numbers, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: Day): number[] {
  return DAY_OFFSETS.map((dayOffset) => (firstWeekday + dayOffset) % DAYS_PER_WEEK);
}

/** Returns the weeks that overlap the range. Each has seven items, null for a date outside the range. */
export function listCalendarWeeks(
  { firstDate, lastDate }: DateRange,
  firstWeekday: Day,
): (LocalDate | null)[][] {
  const weekStarts = eachWeekOfInterval(
    { start: parseLocalDate(firstDate), end: parseLocalDate(lastDate) },
    { weekStartsOn: firstWeekday },
  );
  return weekStarts.map((weekStart) =>
    DAY_OFFSETS.map((dayOffset) => {
      const date = toLocalDate(addDays(weekStart, dayOffset));
      return date >= firstDate && date <= lastDate ? date : null;
    }),
  );
}
