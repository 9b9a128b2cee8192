import BookSearchIcon from '@hugeicons/core-free-icons/BookSearchIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/layout/Section';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { collapseWhitespace } from '@/domain/text';
import { useIsLargeText } from '@/themes/useFontScale';

import { useCatalogueLookup } from '../hooks/useCatalogueLookup';
import { buildQueryParams, buildRecordParams } from '../newBookParams';

import { CatalogueResultCard } from './CatalogueResultCard';

const SKELETON_BLOCK_HEIGHTS = [104, 104, 104, 104];

export function SearchPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { isPending, records, startLookup } = useCatalogueLookup();
  const [text, setText] = useState('');
  const query = collapseWhitespace(text);
  const hasResults = records.length > 0;
  const resultsTitle = t('addBook.resultCount', { count: records.length });
  useAnnouncement(hasResults ? resultsTitle : null);

  function submitQuery(): void {
    if (query === '') return;
    Keyboard.dismiss();
    startLookup(query);
  }

  return (
    <>
      <TextField
        label={t('addBook.searchField')}
        // A label wraps at large text sizes. A placeholder is clipped.
        isLabelHidden={!isLargeText}
        placeholder={isLargeText ? undefined : t('addBook.searchField')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitQuery}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        endAccessory={
          <IconButton
            label={t('addBook.mode.search')}
            icon={Search01Icon}
            color="brandText"
            disabled={query === '' || isPending}
            onPress={submitQuery}
            className="-me-2.5"
          />
        }
      />
      {isPending && <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />}
      {!isPending && !hasResults && (
        // Does not grow, so that the keyboard leaves it visible.
        <View className="pt-6">
          <EmptyState
            icon={BookSearchIcon}
            title={t('addBook.searchTitle')}
            message={t('addBook.searchPrivacy')}
          />
        </View>
      )}
      {hasResults && (
        <>
          <Section title={resultsTitle}>
            {records.map((record, index) => (
              <CatalogueResultCard
                key={index}
                record={record}
                onPress={() => navigation.navigate('EditBook', buildRecordParams(record))}
              />
            ))}
          </Section>
          <Button
            label={t('addBook.manualEntry')}
            variant="secondary"
            onPress={() => navigation.navigate('EditBook', buildQueryParams(query))}
          />
        </>
      )}
    </>
  );
}
