import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import type { Offer } from '@/services/billing';

import { useCheckout } from '../hooks/useCheckout';

/** Apple's standard licence agreement for App Store apps. */
const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

function OfferTerms({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  // App Review requires the billed amount to be more prominent than the trial.
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-center gap-x-2.5">
      <Text font="strong" align="center" className="shrink">
        {t(`paywall.price.${offer.period}`, { price: offer.displayPrice })}
      </Text>
      {offer.trialDayCount > 0 && (
        <Text variant="caption" align="center" className="shrink">
          {t('paywall.trial', { count: offer.trialDayCount })}
        </Text>
      )}
    </View>
  );
}

export function CheckoutPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerQuery, runningAction, message, runAction } = useCheckout();

  return (
    <View className="-mb-2">
      <View className="gap-2">
        {message && <Notice message={t(`subscription.messages.${message}`)} />}
        {offerQuery.isPending && <Skeleton blockHeights={[20, 48, 12]} />}
        {offerQuery.isError && message === 'unreachable' && (
          <Button label={t('common.tryAgain')} variant="secondary" onPress={offerQuery.refetch} />
        )}
        {offerQuery.data && (
          <>
            <OfferTerms offer={offerQuery.data} />
            <Button
              label={t('paywall.subscribe')}
              isDisabled={runningAction === 'restore'}
              onPress={() => runAction('purchase')}
            />
            <Text variant="footnote" color="textSecondary" align="center">
              {t('paywall.renewal')}
            </Text>
          </>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        {message !== 'unavailable' && (
          <>
            <Button
              variant="link"
              label={t('paywall.restore')}
              isDisabled={runningAction === 'purchase'}
              onPress={() => runAction('restore')}
            />
            <Button
              variant="link"
              label={t('paywall.terms')}
              onPress={() => void Linking.openURL(TERMS_URL)}
            />
          </>
        )}
        <Button
          variant="link"
          label={t('settings.privacySection')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}
