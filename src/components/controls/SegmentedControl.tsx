import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useWrapDetection } from '@/components/useWrapDetection';
import { useIsLargeText } from '@/themes/useFontScale';

import type { SingleSelectProps } from './option';
import { Pressable } from './Pressable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  const { hasWrapped, detectWrap } = useWrapDetection();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('rounded-control bg-controlBackground', !isLargeText && 'flex-row flex-wrap')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={detectWrap}
            className={clsx('min-h-11 grow p-[3px]', hasWrapped && 'min-w-[40%]')}
          >
            <View
              className={clsx(
                'grow justify-center rounded-control px-0.5 py-1',
                isSelected && 'bg-brand',
              )}
            >
              <Text
                variant="caption"
                align="center"
                font={isSelected ? 'strong' : 'regular'}
                color={isSelected ? 'onBrand' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
