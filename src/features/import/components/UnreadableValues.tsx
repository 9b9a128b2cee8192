import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { UnreadableCounts } from '../plan/importPlan';
import { UNREADABLE_KINDS } from '../plan/readEntry';

export function UnreadableValues({ counts }: { counts: UnreadableCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const kinds = UNREADABLE_KINDS.filter((kind) => kind in counts);
  if (kinds.length === 0) return null;

  return (
    <Section title={t('import.unreadableTitle')}>
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            label={t(`import.unreadable.${kind}`)}
            value={formatNumber(counts[kind] ?? 0)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
