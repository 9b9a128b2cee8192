import { isProActive } from '@/domain/entitlement';
import { getStoreFailure, type StoreFailure } from '@/services/billing';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

type BillingServices = Pick<Services, 'billing' | 'clock' | 'connectivity'>;

async function assertStoreReachable({ billing, connectivity }: BillingServices): Promise<void> {
  if (!(await connectivity.isConnected()))
    throw new Error('The store is unreachable: no connection');
  await billing.getOffer();
}

/**
 * Copies the store's entitlement into `cache` and returns whether Pro is active.
 * Rejects, and leaves `cache` unchanged, when the store is unreachable.
 */
export async function refreshEntitlement(
  services: BillingServices,
  cache: Stores['entitlement'],
): Promise<boolean> {
  const { billing, clock } = services;
  const cachedEntitlement = cache.getState();
  const entitlement = await billing.getEntitlement();

  // Offline, StoreKit answers from its own cache, in which an unseen renewal looks like a lapse.
  if (cachedEntitlement.isPro && !entitlement.isPro) await assertStoreReachable(services);

  // A slow negative answer must not overwrite a purchase that completed in the meantime.
  const isOutdated = !entitlement.isPro && cache.getState() !== cachedEntitlement;
  if (!isOutdated) cache.setState({ ...entitlement, lastCheckedAt: clock.getNow().toISOString() });
  return isProActive(cache.getState(), clock.getNow());
}

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | StoreFailure;

export async function restorePurchases(
  services: BillingServices,
  cache: Stores['entitlement'],
): Promise<RestoreOutcome> {
  try {
    // Offline, StoreKit reports a restore as cancelled.
    if (!(await services.connectivity.isConnected())) return 'unreachable';
    if ((await services.billing.restore()) === 'cancelled') return 'cancelled';
    return (await refreshEntitlement(services, cache)) ? 'restored' : 'nothingToRestore';
  } catch (error) {
    return getStoreFailure(error);
  }
}
