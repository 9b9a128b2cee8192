import { findPeakMonthIndex, getReviewYear } from './stats';

describe('getReviewYear', () => {
  it.each([
    { selectedYear: 2027, today: '2027-01-31', expectedYear: 2026 },
    { selectedYear: 2027, today: '2027-02-01', expectedYear: 2027 },
    { selectedYear: 2025, today: '2027-01-09', expectedYear: 2025 },
  ])(
    'returns $expectedYear for $selectedYear on $today',
    ({ selectedYear, today, expectedYear }) => {
      expect(getReviewYear(selectedYear, today)).toBe(expectedYear);
    },
  );
});

describe('findPeakMonthIndex', () => {
  it('returns the index of a unique maximum', () => {
    expect(findPeakMonthIndex([1, 4, 2])).toBe(1);
  });

  it('returns null for a shared maximum', () => {
    expect(findPeakMonthIndex([4, 1, 4])).toBeNull();
  });
});
