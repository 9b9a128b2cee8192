import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  refreshEntitlement,
  restorePurchases,
  type RestoreOutcome,
} from '@/queries/entitlementRefresh';
import { getStoreFailure, type Offer, type PurchaseOutcome } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

type CheckoutAction = 'purchase' | 'restore';
type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;
type CheckoutMessage = Exclude<CheckoutOutcome, 'purchased' | 'restored' | 'cancelled'>;

export interface Checkout {
  offerQuery: UseQueryResult<Offer>;
  runningAction: CheckoutAction | null;
  message: CheckoutMessage | null;
  runAction(action: CheckoutAction): Promise<unknown>;
}

function getMessage(
  offerQuery: Checkout['offerQuery'],
  outcome: CheckoutOutcome | undefined,
): CheckoutMessage | null {
  if (offerQuery.isError) return getStoreFailure(offerQuery.error);
  if (outcome === 'purchased' || outcome === 'restored' || outcome === 'cancelled') return null;
  return outcome ?? null;
}

export function useCheckout(): Checkout {
  const services = useServices();
  const { entitlement } = useStores();
  const offerQuery = useQuery({
    queryKey: ['offer'],
    queryFn: () => services.billing.getOffer(),
    gcTime: 0,
  });

  async function purchaseSubscription(): Promise<CheckoutOutcome> {
    try {
      const outcome = await services.billing.purchase();
      if (outcome !== 'purchased') return outcome;
      return (await refreshEntitlement(services, entitlement)) ? 'purchased' : 'pending';
    } catch (error) {
      return getStoreFailure(error);
    }
  }

  const mutation = useMutation({
    mutationFn: (action: CheckoutAction): Promise<CheckoutOutcome> =>
      action === 'purchase' ? purchaseSubscription() : restorePurchases(services, entitlement),
  });

  return {
    offerQuery,
    runningAction: mutation.isPending ? mutation.variables : null,
    message: getMessage(offerQuery, mutation.data),
    runAction: mutation.mutateAsync,
  };
}
