import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { EmptyState } from '@/components/states/EmptyState';

import { useRecentSearches } from '../hooks/useRecentSearches';

export function RecentSearches({
  onSelectQuery,
}: {
  onSelectQuery(query: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { queries, clearQueries } = useRecentSearches();

  if (queries.length === 0) {
    return (
      <EmptyState
        icon={QuoteDownIcon}
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <Section title={t('search.recent')}>
      <ListGroup>
        {queries.map((query) => (
          <ListRow
            key={query}
            label={query}
            icon={Clock01Icon}
            hasChevron={false}
            onPress={() => onSelectQuery(query)}
          />
        ))}
      </ListGroup>
      <Button variant="link" label={t('search.clearRecent')} onPress={clearQueries} />
    </Section>
  );
}
