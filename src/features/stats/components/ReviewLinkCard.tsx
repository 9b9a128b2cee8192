import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useProGate } from '@/queries/useProGate';
import { useIsLargeText } from '@/themes/useFontScale';

import type { ReviewPreview } from '../hooks/useStatsQuery';

export function ReviewLinkCard({ year, books }: ReviewPreview): ReactNode {
  const { t } = useTranslation();
  const { formatDigits, formatList } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { isLocked, runWhenUnlocked } = useProGate('yearlyReview');
  const title = t('yearlyReview.title');
  const invitation = t('yearlyReview.invitation', { year: formatDigits(year) });

  return (
    <Pressable
      label={formatList(isLocked ? [title, invitation, t('common.pro')] : [title, invitation])}
      onPress={() => runWhenUnlocked(() => navigation.navigate('YearlyReview', { year }))}
      className={clsx(
        'gap-3 rounded-card border border-accent/50 bg-card px-4 py-3',
        isLargeText ? 'items-start' : 'flex-row items-center',
      )}
    >
      {books.length > 0 && (
        <View className="flex-row">
          {books.map((book, index) => (
            <View key={index} className={clsx(index > 0 && '-ms-6')}>
              <BookCover book={book} width={COVER_WIDTHS.thumbnail} />
            </View>
          ))}
        </View>
      )}
      <View className={clsx('gap-0.5 py-1', isLargeText ? 'self-stretch' : 'flex-1')}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="overline" color="accent" className="shrink">
            {title}
          </Text>
          {isLocked && <ProBadge />}
        </View>
        <Text variant="subheading">{invitation}</Text>
      </View>
      {!isLocked && !isLargeText && (
        <Icon icon={ArrowRight01Icon} size={18} color="textSecondary" isDirectional />
      )}
    </Pressable>
  );
}
