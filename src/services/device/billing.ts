import type { BillingService } from '../billing';

export function createDeviceBilling(): BillingService {
  throw new Error('Not implemented');
}
