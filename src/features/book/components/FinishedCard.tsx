import CheckmarkBadge01Icon from '@hugeicons/core-free-icons/CheckmarkBadge01Icon';
import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';

import { useReadDescription } from '../hooks/useReadDescription';

export function FinishedCard({ book, onReread }: { book: Book; onReread(): void }): ReactNode {
  const { t } = useTranslation();
  const describeRead = useReadDescription();
  const { label, description } = describeRead(book);

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <Icon icon={CheckmarkBadge01Icon} size={30} color="accent" />
        <View className="flex-1">
          <Text variant="subheading">{label}</Text>
          {description !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
      </View>
      <Button
        label={t('bookDetail.readAgain')}
        icon={RepeatIcon}
        variant="secondary"
        onPress={onReread}
      />
    </Card>
  );
}
