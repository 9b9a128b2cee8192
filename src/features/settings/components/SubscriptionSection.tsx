import Bookmark01Icon from '@hugeicons/core-free-icons/Bookmark01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/components/controls/useExclusiveAction';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { useToast } from '@/components/overlays/ToastProvider';
import { restorePurchases } from '@/queries/entitlementRefresh';
import { getStoreFailure } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

import { SubscriptionStatusRow } from './SubscriptionStatusRow';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { entitlement } = useStores();
  const toast = useToast();

  const management = useExclusiveAction(() =>
    services.billing
      .openSubscriptionManagement()
      .catch((error: unknown) =>
        toast.showError(t(`subscription.messages.${getStoreFailure(error)}`)),
      ),
  );
  const restoration = useExclusiveAction(async () => {
    const outcome = await restorePurchases(services, entitlement);
    if (outcome === 'cancelled') return;
    if (outcome === 'restored') toast.showSuccess(t('subscription.restored'));
    else toast.showError(t(`subscription.messages.${outcome}`));
  });

  return (
    <Section title={t('subscription.name')}>
      <ListGroup>
        <SubscriptionStatusRow />
        <ListRow
          icon={Bookmark01Icon}
          label={t('subscription.manage')}
          onPress={management.runAction}
        />
        <ListRow
          icon={Tick02Icon}
          label={t('subscription.restore')}
          value={restoration.isRunning ? t('common.loading') : undefined}
          onPress={restoration.runAction}
        />
      </ListGroup>
    </Section>
  );
}
