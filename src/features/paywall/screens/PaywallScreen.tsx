import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import type { ScreenProps } from '@/components/layout/screenProps';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useStores } from '@/stores/stores';
import { useIsPro } from '@/stores/useIsPro';
import { useIsLargeText } from '@/themes/useFontScale';

import { BenefitList } from '../components/BenefitList';
import { CheckoutPanel } from '../components/CheckoutPanel';
import { CoverFan } from '../components/CoverFan';

/** In a shorter window, the illustration would push the benefits out of view. */
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 740;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { paywall } = useStores();
  const isPro = useIsPro();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  useAnnouncement(isPro ? t('paywall.successTitle') : null);
  useEffect(() => () => paywall.setState({ pendingAction: null }), [paywall]);

  function continuePendingAction(): void {
    const { pendingAction } = paywall.getState();
    paywall.setState({ pendingAction: null });
    navigation.goBack();
    pendingAction?.();
  }

  if (isPro) {
    return (
      <StackScreen
        exit="close"
        footer={<Button label={t('paywall.continue')} onPress={continuePendingAction} />}
      >
        <EmptyState
          illustration={<CoverFan />}
          title={t('paywall.successTitle')}
          message={t('paywall.successMessage')}
        />
      </StackScreen>
    );
  }

  // At large text sizes a fixed checkout panel would fill the screen, so it scrolls with the rest.
  return (
    <StackScreen exit="close" footer={!isLargeText && <CheckoutPanel />}>
      <View className="gap-3">
        {height >= MIN_ILLUSTRATION_WINDOW_HEIGHT && <CoverFan />}
        <View>
          <Text role="heading" variant="title" align="center">
            {t('subscription.name')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('paywall.tagline')}
          </Text>
        </View>
        <OrnamentDivider />
        <BenefitList />
      </View>
      {isLargeText && <CheckoutPanel />}
    </StackScreen>
  );
}
