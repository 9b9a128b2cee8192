import { MONTHS_PER_YEAR } from '@/domain/stats';
import type { Formatters } from '@/i18n/formatters';

/** Returns the chart's twelve labels: initials, or numbers where the initials are too wide for a column. */
export function listMonthLabels({ formatMonth, formatDigits }: Formatters): string[] {
  const initials = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    formatMonth(monthIndex, 'narrow'),
  );
  if (initials.every((initial) => initial.length === 1)) return initials;
  return initials.map((_, monthIndex) => formatDigits(monthIndex + 1));
}
