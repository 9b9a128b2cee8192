import { getMonthRange } from '@/domain/localDate';

import { listCalendarWeeks, listWeekdays } from './calendarWeeks';

describe('listWeekdays', () => {
  it('wraps around after Saturday', () => {
    expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
  });
});

describe('listCalendarWeeks', () => {
  it.each([
    { firstWeekday: 0, expectedIndex: 0 },
    { firstWeekday: 1, expectedIndex: 6 },
    { firstWeekday: 6, expectedIndex: 1 },
  ] as const)(
    'puts Sunday 1 March at index $expectedIndex for firstWeekday $firstWeekday',
    ({ firstWeekday, expectedIndex }) => {
      const [firstWeek] = listCalendarWeeks(getMonthRange(2026, 2), firstWeekday);

      expect(firstWeek.indexOf('2026-03-01')).toBe(expectedIndex);
    },
  );

  it('pads the last week with null', () => {
    const weeks = listCalendarWeeks(getMonthRange(2026, 2), 1);

    expect(weeks.at(-1)).toEqual(['2026-03-30', '2026-03-31', null, null, null, null, null]);
  });
});
