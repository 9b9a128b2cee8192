import type { StoreEntitlement } from '@/domain/entitlement';

import type { Unsubscribe } from './system';

export interface Offer {
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
  period: 'month' | 'year';
  /** Zero when the reader is not eligible for a free trial. */
  trialDayCount: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export type StoreFailure = 'unavailable' | 'unreachable';

export class StoreUnavailableError extends Error {
  constructor() {
    super('The subscription is not sold on this device');
  }
}

export function getStoreFailure(error: unknown): StoreFailure {
  return error instanceof StoreUnavailableError ? 'unavailable' : 'unreachable';
}

/** A call rejects when the store is unreachable, or with `StoreUnavailableError` if there is none. */
export interface BillingService {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  /** Synchronises earlier purchases with the store, which may ask the reader to sign in. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` after a renewal, refund or approval that happened outside the app. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
