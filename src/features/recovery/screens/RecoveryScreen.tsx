import Book02Icon from '@hugeicons/core-free-icons/Book02Icon';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/states/EmptyState';

interface RecoveryScreenProps {
  cause: 'newerVersion' | 'openFailed' | 'crash';
  onRetry: () => unknown;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-5 pb-12">
        <EmptyState
          icon={Book02Icon}
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
