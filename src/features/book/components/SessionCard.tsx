import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import SmartWatch01Icon from '@hugeicons/core-free-icons/SmartWatch01Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon, type IconData } from '@/components/Icon';
import { MOOD_ICONS } from '@/components/moodIcons';
import { Text } from '@/components/Text';
import type { JournalEntry } from '@/domain/session';
import { useLocalization } from '@/i18n/LocalizationProvider';

function SessionTag({ icon, label }: { icon: IconData; label: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} size={17} color="accent" />
      <Text variant="caption" color="textSecondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface SessionCardProps {
  entry: JournalEntry;
  isHighlighted: boolean;
  onPress(): void;
}

export function SessionCard({ entry, isHighlighted, onPress }: SessionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatDuration, formatList } = useLocalization();
  const { startPage, endPage, durationMin, mood, lat, lng, text } = entry;

  const date = formatDate(entry.localDate);
  const amount = formatDetails([
    endPage > startPage ? t('sessions.pageRange', { startPage, endPage }) : null,
    durationMin > 0 ? formatDuration(durationMin) : null,
  ]);
  const coordinates =
    lat === null || lng === null ? null : t('diary.coordinates', { latitude: lat, longitude: lng });
  const location = entry.placeName ?? coordinates;
  const tags = [
    mood === null ? null : { icon: MOOD_ICONS[mood], label: t(`mood.${mood}`) },
    location === null ? null : { icon: Location01Icon, label: location },
    entry.origin === 'watch' ? { icon: SmartWatch01Icon, label: t('sessions.watchOrigin') } : null,
  ].filter((tag) => tag !== null);

  return (
    <Pressable
      label={formatList([date, amount, text, ...tags.map(({ label }) => label)].filter(Boolean))}
      accessibilityState={{ selected: isHighlighted }}
      onPress={onPress}
      className={clsx(
        'gap-2 rounded-card bg-card px-4 py-3.5',
        isHighlighted ? 'border-2 border-brandText' : 'border border-divider',
      )}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="subheading">{date}</Text>
        <Text variant="caption" color="textSecondary" className="shrink">
          {amount}
        </Text>
      </View>
      {text !== '' && <Text>{text}</Text>}
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {tags.map((tag, index) => (
            <SessionTag key={index} {...tag} />
          ))}
        </View>
      )}
    </Pressable>
  );
}
