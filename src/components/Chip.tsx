import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const TONE_COLORS = { neutral: 'textSecondary', brand: 'brandText', success: 'success' } as const;

interface ChipProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  /** For a tinted background, which can match the colour of the chip. */
  hasBorder?: boolean;
}

/** A static label. `ToggleChip` is the interactive one. */
export function Chip({ label, tone = 'neutral', hasBorder = false }: ChipProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full rounded-control px-2 py-[3px]',
        tone === 'brand' ? 'bg-brandTint' : 'bg-controlBackground',
        hasBorder && 'border border-text/10',
      )}
    >
      <Text variant="footnote" color={TONE_COLORS[tone]}>
        {label}
      </Text>
    </View>
  );
}
