import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon, type IconData } from '@/components/Icon';
import { CARD_CLASSES } from '@/components/layout/Card';
import { ProBadge } from '@/components/ProBadge';
import { Text, TextSpan } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useProGate } from '@/queries/useProGate';

const TILE_CLASSES = clsx(CARD_CLASSES, 'grow px-4 pb-3 pt-2.5');
const NO_DATA_SYMBOL = '–';
const WORD_PATTERN = /([\p{L}\p{M}]+)/u;

/** Sets the unit in `value` smaller than its number, so that a long unit fits the tile. */
function renderValue(value: string): ReactNode {
  return value.split(WORD_PATTERN).map((part, index) =>
    WORD_PATTERN.test(part) ? (
      <TextSpan key={index} className="text-subheading">
        {part}
      </TextSpan>
    ) : (
      part
    ),
  );
}

interface StatTileProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  /** The period that `value` covers, where it is not the selected year. */
  period?: string;
}

export function StatTile({ label, value, period }: StatTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const nameParts = [label, value ?? t('stats.noData'), period].filter(
    (part) => part !== undefined,
  );

  return (
    <View accessible role="group" aria-label={formatList(nameParts)} className={TILE_CLASSES}>
      <Text variant="headline" color={value === null ? 'textSecondary' : 'text'}>
        {renderValue(value ?? NO_DATA_SYMBOL)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {period !== undefined && (
        <Text variant="footnote" font="italic" color="textSecondary">
          {period}
        </Text>
      )}
    </View>
  );
}

/** A `StatTile` with Pro. Without it, a button that shows `icon` in place of the value and opens the Paywall. */
export function ProStatTile({ icon, ...props }: StatTileProps & { icon: IconData }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const { isLocked, openPaywall } = useProGate('advancedStats');
  if (!isLocked) return <StatTile {...props} />;

  return (
    <Pressable
      label={formatList([props.label, t('common.pro')])}
      onPress={() => openPaywall()}
      className={TILE_CLASSES}
    >
      <View className="min-h-8 flex-row items-center justify-between">
        <Icon icon={icon} color="accent" />
        <ProBadge />
      </View>
      <Text variant="caption" color="textSecondary">
        {props.label}
      </Text>
    </Pressable>
  );
}
