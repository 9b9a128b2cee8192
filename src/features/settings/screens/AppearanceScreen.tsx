import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { THEME_NAMES } from '@/domain/settings';
import { useSetting } from '@/stores/useSetting';
import { useIsLargeText } from '@/themes/useFontScale';

import { ThemeOption } from '../components/ThemeOption';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const isLargeText = useIsLargeText();

  return (
    <StackScreen title={t('appearance.title')} exit="back">
      <View
        role="radiogroup"
        aria-label={t('appearance.title')}
        className="flex-row flex-wrap gap-3"
      >
        <ListGroup className="w-full">
          <ListRow
            role="radio"
            icon={SmartPhone01Icon}
            label={t('settings.system')}
            description={t('appearance.systemDescription')}
            isChecked={theme === 'system'}
            onPress={() => setTheme('system')}
          />
        </ListGroup>
        {THEME_NAMES.map((themeName) => (
          <View key={themeName} className={isLargeText ? 'w-full' : 'w-2/5 grow'}>
            <ThemeOption
              themeName={themeName}
              isChecked={theme === themeName}
              onPress={() => setTheme(themeName)}
            />
          </View>
        ))}
      </View>
    </StackScreen>
  );
}
