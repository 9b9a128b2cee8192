import type { Instant } from './localDate';

export const FREE_BOOK_LIMIT = 30;
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** The subscription state as the store reports it. */
export interface StoreEntitlement {
  isPro: boolean;
  expiresAt: Instant | null;
  inTrial: boolean;
}

export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: Instant | null;
}

export type ProFeature = 'addBook' | 'advancedStats' | 'yearlyReview' | 'allWidgets' | 'export';

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  expiresAt: null,
  inTrial: false,
  lastCheckedAt: null,
};

/** Returns the time at which a cached `entitlement` stops being honoured, or null without Pro. */
export function getProDeadline(entitlement: StoreEntitlement): Date | null {
  if (!entitlement.isPro || entitlement.expiresAt === null) return null;
  return new Date(Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS);
}

export function isProActive(entitlement: StoreEntitlement, now: Date): boolean {
  const deadline = getProDeadline(entitlement);
  return deadline !== null && now < deadline;
}

export interface Access {
  isPro: boolean;
  bookCount: number;
}

/** Returns how many more books the library accepts. Infinite with Pro. */
export function getRemainingBookCapacity({ isPro, bookCount }: Access): number {
  return isPro ? Infinity : Math.max(0, FREE_BOOK_LIMIT - bookCount);
}

/** Decides every Pro gate. */
export function canUseFeature(feature: ProFeature, access: Access): boolean {
  return feature === 'addBook' ? getRemainingBookCapacity(access) > 0 : access.isPro;
}

export class BookLimitError extends Error {
  constructor(bookCount: number, addedCount: number) {
    super(
      `bookCount ${bookCount} plus addedCount ${addedCount} exceeds the limit of ${FREE_BOOK_LIMIT}`,
    );
  }
}
