import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { CARD_CLASSES } from '@/components/layout/Card';
import { MOOD_ICONS } from '@/components/moodIcons';
import { ProBadge } from '@/components/ProBadge';
import { Text } from '@/components/Text';
import { MOODS } from '@/domain/session';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { listWeekdays } from '../calendarWeeks';

import { CalendarRow } from './CalendarRow';

/** A fixed pattern, so that the illustration reveals none of the reader's data. */
const MARKED_COLUMN_INDEXES = [0, 1, 2, 4, 5];

interface LockedCardProps {
  title: string;
  description: string;
  onPress(): void;
  /** The illustration. */
  children: ReactNode;
}

function LockedCard({ title, description, onPress, children }: LockedCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();

  return (
    <Pressable
      label={formatList([title, t('common.pro')])}
      accessibilityHint={description}
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'gap-1 p-4')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subheading" className="shrink">
          {title}
        </Text>
        <ProBadge />
      </View>
      <Text variant="caption" color="textSecondary" className="mb-2">
        {description}
      </Text>
      {children}
    </Pressable>
  );
}

/** Replaces `SessionCards` without Pro. */
export function LockedSessionCards({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useLocalization();

  return (
    <>
      <LockedCard
        title={t('stats.calendar')}
        description={t('stats.calendarLocked')}
        onPress={onPress}
      >
        <CalendarRow
          cells={listWeekdays(firstWeekday).map((weekday, columnIndex) => ({
            text: formatWeekday(weekday, 'narrow'),
            isMarked: MARKED_COLUMN_INDEXES.includes(columnIndex),
          }))}
        />
      </LockedCard>
      <LockedCard title={t('stats.moods')} description={t('stats.moodsLocked')} onPress={onPress}>
        <View className="flex-row justify-around">
          {MOODS.map((mood) => (
            <Icon key={mood} icon={MOOD_ICONS[mood]} size={28} color="accent" />
          ))}
        </View>
      </LockedCard>
    </>
  );
}
