import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CircleIcon from '@hugeicons/core-free-icons/CircleIcon';
import RadioButtonIcon from '@hugeicons/core-free-icons/RadioButtonIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/states/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { DATE_ORDERS, type DateOrder, type ParsedDate } from '../values/dates';

interface DateOrderQuestionProps {
  date: ParsedDate;
  value: DateOrder | null;
  onChange(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({ date, value, onChange }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const question = t('import.dateQuestion', { date: date.text });

  return (
    <Section title={question}>
      <Notice icon={Calendar03Icon} message={t('import.answerDateQuestion')} />
      <ListGroup role="radiogroup" aria-label={question}>
        {DATE_ORDERS.map((dateOrder) => (
          <ListRow
            key={dateOrder}
            role="radio"
            icon={dateOrder === value ? RadioButtonIcon : CircleIcon}
            label={formatDate(date[dateOrder])}
            value={t(`import.dateOrder.${dateOrder}`)}
            isChecked={dateOrder === value}
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
