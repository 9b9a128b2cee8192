import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useFontScale } from '@/themes/useFontScale';

import type { Option, SingleSelectProps } from './option';
import { Pressable } from './Pressable';

/** The screen margin, into which the tabs scroll. */
const EDGE_MARGIN = 20;
const TAB_GAP = 16;
const COUNT_GAP = 4;

interface TabOption<Value> extends Option<Value> {
  count?: number;
}

/** Horizontally scrolling tabs with optional counts. The selected tab scrolls into view. */
export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value, TabOption<Value>>): ReactNode {
  const { formatNumber, formatList } = useLocalization();
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: EDGE_MARGIN + selectedCenter - windowWidth / 2 });
  }, [selectedCenter, windowWidth]);

  return (
    <View>
      <View className="absolute bottom-0 h-px w-full bg-divider" />
      <ScrollView
        horizontal
        ref={scrollRef}
        style={{ marginHorizontal: -EDGE_MARGIN }}
        contentContainerStyle={{ paddingHorizontal: EDGE_MARGIN }}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="tablist"
          aria-label={label}
          className="flex-row"
          style={{ gap: TAB_GAP * fontScale }}
        >
          {options.map((option) => {
            const isSelected = option.value === value;
            const color = isSelected ? 'text' : 'textSecondary';
            const countText = option.count === undefined ? null : formatNumber(option.count);
            return (
              <Pressable
                key={option.value}
                role="tab"
                label={countText ? formatList([option.label, countText]) : option.label}
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabCenters((centers) => ({
                    ...centers,
                    [option.value]: layout.x + layout.width / 2,
                  }))
                }
                className={clsx(
                  'min-h-11 min-w-11 items-center justify-center border-b-2',
                  isSelected ? 'border-brandText' : 'border-transparent',
                )}
              >
                <View className="flex-row items-baseline" style={{ gap: COUNT_GAP * fontScale }}>
                  <Text variant="caption" font={isSelected ? 'strong' : 'regular'} color={color}>
                    {option.label}
                  </Text>
                  {countText !== null && (
                    <Text variant="footnote" color={color}>
                      {countText}
                    </Text>
                  )}
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
