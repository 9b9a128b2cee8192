import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import type { PastRead } from '@/domain/book';

import { useReadDescription } from '../hooks/useReadDescription';

import { PastReadSheet } from './PastReadSheet';

export function PastReadList({ pastReads }: { pastReads: PastRead[] }): ReactNode {
  const { t } = useTranslation();
  const describeRead = useReadDescription();
  const [editedRead, setEditedRead] = useState<PastRead | null>(null);

  return (
    <Section title={t('bookDetail.pastReads.title')}>
      <ListGroup>
        {pastReads.map((pastRead) => (
          <ListRow
            key={pastRead.id}
            {...describeRead(pastRead)}
            onPress={() => setEditedRead(pastRead)}
          />
        ))}
      </ListGroup>
      {editedRead && <PastReadSheet pastRead={editedRead} onClose={() => setEditedRead(null)} />}
    </Section>
  );
}
