import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { LANGUAGE_TAGS, resolveLanguage } from '@/domain/languages';
import { normalizeSearchText } from '@/domain/searchText';
import { LANGUAGES } from '@/i18n/languageResources';
import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/stores/useSetting';

const LANGUAGE_OPTIONS = LANGUAGE_TAGS.map((tag) => ({
  tag,
  name: LANGUAGES[tag].nativeName,
})).sort((left, right) =>
  normalizeSearchText(left.name) < normalizeSearchText(right.name) ? -1 : 1,
);

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const [language, setLanguage] = useSetting('language');
  const systemLanguage = resolveLanguage('system', locale.getSystemLanguageTags());

  return (
    <StackScreen title={t('language.title')} exit="back">
      <View role="radiogroup" aria-label={t('language.title')} className="gap-3">
        <ListGroup>
          <ListRow
            role="radio"
            label={t('settings.system')}
            value={LANGUAGES[systemLanguage].nativeName}
            isChecked={language === 'system'}
            onPress={() => setLanguage('system')}
          />
        </ListGroup>
        <ListGroup>
          {LANGUAGE_OPTIONS.map(({ tag, name }) => (
            <ListRow
              key={tag}
              role="radio"
              label={name}
              isChecked={language === tag}
              onPress={() => setLanguage(tag)}
            />
          ))}
        </ListGroup>
      </View>
    </StackScreen>
  );
}
