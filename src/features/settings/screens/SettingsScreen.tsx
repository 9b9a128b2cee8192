import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import PaintBoardIcon from '@hugeicons/core-free-icons/PaintBoardIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { Text } from '@/components/Text';
import { LANGUAGES } from '@/i18n/languageResources';
import { useSetting } from '@/stores/useSetting';

import { LibraryDataSection } from '../components/LibraryDataSection';
import { LibrarySummaryCard } from '../components/LibrarySummaryCard';
import { SubscriptionSection } from '../components/SubscriptionSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  const [theme] = useSetting('theme');
  const [language] = useSetting('language');

  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollView contentContainerClassName="gap-5 px-5" contentContainerStyle={{ paddingBottom }}>
        <LibrarySummaryCard />
        <Section title={t('settings.lookSection')}>
          <ListGroup>
            <ListRow
              icon={PaintBoardIcon}
              label={t('appearance.title')}
              value={theme === 'system' ? t('settings.system') : t(`appearance.themes.${theme}`)}
              onPress={() => navigation.navigate('Appearance')}
            />
            <ListRow
              icon={Globe02Icon}
              label={t('language.title')}
              value={language === 'system' ? t('settings.system') : LANGUAGES[language].nativeName}
              onPress={() => navigation.navigate('Language')}
            />
          </ListGroup>
        </Section>
        <LibraryDataSection />
        <SubscriptionSection />
        <Section title={t('settings.privacySection')}>
          <ListGroup>
            <ListRow
              icon={SquareLock02Icon}
              label={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </ListGroup>
        </Section>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
