import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { Option, SingleSelectProps } from './option';
import { Pressable } from './Pressable';

interface TabOption<Value> extends Option<Value> {
  count?: number;
}

/** Horizontally scrolling tabs with optional counts. */
export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value, TabOption<Value>>): ReactNode {
  const { formatNumber, formatList } = useLocalization();

  return (
    <View>
      <View className="absolute bottom-0 h-px w-full bg-divider" />
      <ScrollView
        horizontal
        className="-mx-5"
        contentContainerClassName="px-5"

        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} className="flex-row gap-4">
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
                className={clsx(
                  'min-h-11 min-w-11 items-center justify-center border-b-2',
                  isSelected ? 'border-brandText' : 'border-transparent',
                )}
              >
                <View className="flex-row items-baseline gap-1">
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
