import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtworkText } from '@/components/ArtworkText';
import { useTheme } from '@/themes/ThemeScope';
import { useFontScale } from '@/themes/useFontScale';

const FONT_SIZE = 14;
/** The largest scale at which two digits fit a column on a 320-point screen. */
const MAX_FONT_SCALE = 1.6;

export interface CalendarCell {
  text: string;
  /** The accessible name. Screen readers skip a cell without one. */
  label?: string;
  isMarked?: boolean;
  isToday?: boolean;
}

/** One week. Adjacent marked cells join into one band. */
export function CalendarRow({ cells }: { cells: CalendarCell[] }): ReactNode {
  const { colors } = useTheme();
  const fontSize = FONT_SIZE * Math.min(useFontScale(), MAX_FONT_SCALE);

  return (
    <View className="flex-row">
      {cells.map(({ text, label, isMarked, isToday }, index) => (
        <View
          key={index}
          accessible={label !== undefined}
          aria-hidden={label === undefined}
          role="group"
          aria-label={label}
          className={clsx(
            'min-h-9 flex-1 items-center justify-center py-1',
            isMarked ? 'bg-chart/30' : 'bg-card',
            !cells[index - 1]?.isMarked && 'rounded-s-full',
            !cells[index + 1]?.isMarked && 'rounded-e-full',
          )}
        >
          <ArtworkText
            fontSize={fontSize}
            font={isMarked ? 'strong' : 'regular'}
            color={isMarked ? colors.text : colors.textSecondary}
          >
            {text}
          </ArtworkText>
          {isToday && <View className="absolute bottom-[3px] size-1 rounded-full bg-accent" />}
        </View>
      ))}
    </View>
  );
}
