import Constants from 'expo-constants';

import type { StoreEntitlement } from '@/domain/entitlement';

import {
  findStoreBillingModule,
  type CurrentEntitlement,
  type StoreBillingModule,
  type StoreProduct,
} from '../../../modules/store-billing';
import { StoreUnavailableError, type BillingService, type Offer } from '../billing';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

function getStore(): StoreBillingModule {
  const store = findStoreBillingModule();
  if (store === null) throw new StoreUnavailableError();
  return store;
}

function toOffer({ displayPrice, period, trialPeriod }: StoreProduct): Offer {
  if (period.value !== 1 || (period.unit !== 'month' && period.unit !== 'year')) {
    throw new RangeError(`period must be 1 month or 1 year, got ${period.value} ${period.unit}`);
  }
  const trialDayCount = trialPeriod ? trialPeriod.value * DAYS_PER_UNIT[trialPeriod.unit] : 0;
  return { displayPrice, period: period.unit, trialDayCount };
}

function toEntitlement({
  expiresAtMs,
  isIntroductoryOffer = false,
}: CurrentEntitlement): StoreEntitlement {
  if (expiresAtMs === undefined) return { isPro: false, expiresAt: null, inTrial: false };
  // In the store's billing grace period, a current entitlement has an expiry in the past.
  const expiresAt = new Date(Math.max(expiresAtMs, Date.now())).toISOString();
  return { isPro: true, expiresAt, inTrial: isIntroductoryOffer };
}

export function createDeviceBilling(): BillingService {
  const productId: string = Constants.expoConfig?.extra?.subscription?.productId;

  return {
    getOffer: async () => toOffer(await getStore().getProduct(productId)),
    purchase: async () => getStore().purchase(productId),
    restore: async () => getStore().syncPurchases(),
    getEntitlement: async () => toEntitlement(await getStore().getCurrentEntitlement(productId)),
    openSubscriptionManagement: async () => getStore().showManageSubscriptions(),
    subscribeToUpdates(listener) {
      const subscription = findStoreBillingModule()?.addListener('onTransactionUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
