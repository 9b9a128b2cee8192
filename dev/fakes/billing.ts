import { addDays } from 'date-fns/addDays';

import type { StoreEntitlement } from '@/domain/entitlement';
import {
  StoreUnavailableError,
  type BillingService,
  type PurchaseOutcome,
} from '@/services/billing';
import type { Clock } from '@/services/system';

import { createFakeControl, type FakeControl } from './fakeControl';

/**
 * `cancelled` is paid for but will not renew. `restorable` becomes `active` on restore.
 * `failing` rejects every call, `slow` never answers, and `unavailable` sells nothing.
 */
const BILLING_STATES = [
  'free',
  'trial',
  'active',
  'cancelled',
  'lapsed',
  'restorable',
  'failing',
  'slow',
  'unavailable',
] as const;

export type BillingState = (typeof BILLING_STATES)[number];

const TRIAL_DAY_COUNT = 3;
const DAYS_UNTIL_EXPIRY: Partial<Record<BillingState, number>> = {
  trial: TRIAL_DAY_COUNT,
  active: 365,
  cancelled: 12,
};

export interface FakeBilling extends BillingService {
  control: FakeControl<BillingState>;
  purchaseControl: FakeControl<PurchaseOutcome>;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const control = createFakeControl(BILLING_STATES);
  const purchaseControl = createFakeControl(['purchased', 'pending', 'cancelled', 'failed']);

  async function requestState(): Promise<BillingState> {
    const state = control.getValue();
    if (state === 'failing') throw new Error('The fake store is in state "failing"');
    if (state === 'unavailable') throw new StoreUnavailableError();
    if (state === 'slow') return new Promise(() => {});
    return state;
  }

  return {
    control,
    purchaseControl,
    async getOffer() {
      const state = await requestState();
      return {
        displayPrice: '$19.99',
        period: 'year',
        trialDayCount: state === 'free' ? TRIAL_DAY_COUNT : 0,
      };
    },
    async purchase() {
      const state = await requestState();
      const outcome = purchaseControl.getValue();
      if (outcome === 'purchased') control.setValue(state === 'free' ? 'trial' : 'active');
      return outcome;
    },
    async restore() {
      if ((await requestState()) === 'restorable') control.setValue('active');
      return 'completed';
    },
    async getEntitlement(): Promise<StoreEntitlement> {
      const state = await requestState();
      const dayCount = DAYS_UNTIL_EXPIRY[state];
      if (dayCount === undefined) return { isPro: false, expiresAt: null, inTrial: false };
      return {
        isPro: true,
        expiresAt: addDays(clock.getNow(), dayCount).toISOString(),
        inTrial: state === 'trial',
      };
    },
    async openSubscriptionManagement() {
      await requestState();
    },
    subscribeToUpdates: control.subscribe,
  };
}
