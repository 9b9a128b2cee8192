import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Shown in place of content that is loading: one block for each of `blockHeights`. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      className="gap-3"
    >
      {blockHeights.map((height, index) => (
        <View
          key={index}
          className="rounded-card bg-controlBackground opacity-60"
          style={{ height }}
        />
      ))}
    </View>
  );
}
