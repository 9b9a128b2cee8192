import { isProActive } from '@/domain/entitlement';

import { findStoreBillingModule } from '../../../modules/store-billing';
import { StoreUnavailableError } from '../billing';

import { createDeviceBilling } from './billing';

jest.mock('../../../modules/store-billing', () => ({ findStoreBillingModule: jest.fn() }));

function createBilling(nativeModule) {
  jest.mocked(findStoreBillingModule).mockReturnValue(nativeModule);
  return createDeviceBilling();
}

const YEARLY_PRODUCT = { displayPrice: '19,99 €', period: { unit: 'year', value: 1 } };

describe('createDeviceBilling', () => {
  it('reports an unavailable store without the native module', async () => {
    await expect(createBilling(null).getOffer()).rejects.toThrow(StoreUnavailableError);
  });

  it('converts the trial period to days', async () => {
    const billing = createBilling({
      getProduct: async () => ({ ...YEARLY_PRODUCT, trialPeriod: { unit: 'week', value: 2 } }),
    });

    expect(await billing.getOffer()).toEqual({
      displayPrice: '19,99 €',
      period: 'year',
      trialDayCount: 14,
    });
  });

  it('rejects a period that the Paywall cannot state', async () => {
    const billing = createBilling({
      getProduct: async () => ({ ...YEARLY_PRODUCT, period: { unit: 'month', value: 6 } }),
    });

    await expect(billing.getOffer()).rejects.toThrow('got 6 month');
  });

  it('is free without a current entitlement', async () => {
    const billing = createBilling({ getCurrentEntitlement: async () => ({}) });

    expect(await billing.getEntitlement()).toEqual({
      isPro: false,
      expiresAt: null,
      inTrial: false,
    });
  });

  it('keeps Pro active in the billing grace period', async () => {
    const billing = createBilling({
      getCurrentEntitlement: async () => ({ expiresAtMs: Date.UTC(2020, 0, 1) }),
    });

    expect(isProActive(await billing.getEntitlement(), new Date())).toBe(true);
  });
});
