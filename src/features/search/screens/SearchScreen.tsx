import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import type { SearchResult } from '@/database/searchRepository';
import type { BookDetailFocus } from '@/domain/routeParams';
import { useIsLargeText } from '@/themes/useFontScale';

import { RecentSearches } from '../components/RecentSearches';
import { SearchResultList } from '../components/SearchResultList';
import { useRecentSearches } from '../hooks/useRecentSearches';

const MAX_QUERY_LENGTH = 200;

function getResultFocus({ source, itemId }: SearchResult): BookDetailFocus | undefined {
  switch (source) {
    case 'book':
      return undefined;
    case 'note':
      return { section: 'notes' };
    case 'quote':
      return { section: 'quotes', itemId };
    case 'diary':
      return { section: 'sessions', itemId };
  }
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  const isLargeText = useIsLargeText();
  const { addQuery } = useRecentSearches();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());

  function openResult(result: SearchResult): void {
    addQuery(query);
    Keyboard.dismiss();
    navigation.navigate('BookDetail', { bookId: result.book.id, focus: getResultFocus(result) });
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Search')} />
      <TextField
        label={t('search.fieldLabel')}
        isLabelHidden
        placeholder={isLargeText ? t('tabs.Search') : t('search.fieldLabel')}
        value={inputText}
        onChangeText={setInputText}
        onSubmitEditing={() => addQuery(inputText)}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="px-5 pb-2"
        startAccessory={<Icon icon={Search01Icon} size={20} color="textSecondary" />}
        endAccessory={
          inputText !== '' && (
            <IconButton
              label={t('search.clearQuery')}
              icon={Cancel01Icon}
              size={18}
              color="textSecondary"
              className="-me-3"
              onPress={() => setInputText('')}
            />
          )
        }
      />
      {query === '' ? (
        <ScrollView
          contentContainerClassName="grow px-5 pt-3"
          contentContainerStyle={{ paddingBottom }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <RecentSearches onSelectQuery={setInputText} />
        </ScrollView>
      ) : (
        <SearchResultList query={query} onOpenResult={openResult} />
      )}
    </Screen>
  );
}
