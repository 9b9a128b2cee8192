import type { Book } from './book';
import {
  addLocalDays,
  getLocalMonthIndex,
  getLocalYear,
  type DateRange,
  type LocalDate,
} from './localDate';
import type { Mood } from './session';

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;
export const TOP_GENRE_COUNT = 5;

/** Aggregates over the finished reads of a year. A book that is read twice counts twice. */
export interface FinishedTotals {
  finishedCount: number;
  /** The sum of the known page counts. */
  totalPageCount: number;
  /** Null if no finished book has a page count. */
  averagePageCount: number | null;
  /** Null if no finished book has a rating. */
  averageRating: number | null;
}

export interface GenreCount {
  genre: string;
  bookCount: number;
}

export interface BookStats extends FinishedTotals {
  /** The finished reads in each month, January first. */
  monthlyCounts: number[];
  topGenres: GenreCount[];
  /** Between 0 and 1. Null in a year without a finished or DNF book. */
  finishRate: number | null;
  /** The books with a finish or DNF that has no date, and therefore no year. */
  undatedBookCount: number;
}

/** A date with at least one session. */
export interface ReadingDay {
  date: LocalDate;
  minutes: number;
}

/** Lengths in days. A streak continues across years. */
export interface Streaks {
  currentStreak: number;
  longestStreak: number;
}

export interface MoodCount {
  mood: Mood;
  sessionCount: number;
}

/** `pagesPerWeek` and the streaks are relative to today. The other fields cover one year. */
export interface SessionStats extends Streaks {
  pagesPerWeek: number;
  totalMinutes: number;
  readingDays: ReadingDay[];
  moodCounts: MoodCount[];
}

export interface FinishedBook extends Pick<Book, 'id' | 'title' | 'authors' | 'coverPath'> {
  finishedAt: LocalDate;
}

export type ReviewBook = Pick<Book, 'id' | 'title' | 'coverPath'>;

export interface YearlyReview {
  year: number;
  finishedCount: number;
  totalPageCount: number;
  totalMinutes: number;
  longestBook: (ReviewBook & { pageCount: number }) | null;
  topRatedBook: (ReviewBook & { rating: number }) | null;
  /** Distinct books, highest rating first. */
  collageBooks: ReviewBook[];
  /** Exceeds the length of `collageBooks` when that list is truncated. */
  distinctBookCount: number;
}

export function getFinishRate(finishedCount: number, dnfCount: number): number | null {
  const endedCount = finishedCount + dnfCount;
  return endedCount === 0 ? null : finishedCount / endedCount;
}

/** Returns `today` and the six days before it. */
export function getLastWeekRange(today: LocalDate): DateRange {
  return { firstDate: addLocalDays(today, 1 - DAYS_PER_WEEK), lastDate: today };
}

/** Returns the year on which the review opens: in January, the previous year replaces the current one. */
export function getReviewYear(selectedYear: number, today: LocalDate): number {
  const hasJustBegun = selectedYear === getLocalYear(today) && getLocalMonthIndex(today) === 0;
  return hasJustBegun ? selectedYear - 1 : selectedYear;
}

/** Returns the index of the highest count, or null if several months share it. */
export function findPeakMonthIndex(monthlyCounts: number[]): number | null {
  const maxCount = Math.max(...monthlyCounts);
  const monthIndex = monthlyCounts.indexOf(maxCount);
  return monthIndex === monthlyCounts.lastIndexOf(maxCount) ? monthIndex : null;
}
