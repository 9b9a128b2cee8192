import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { DatePickerOverlay } from './DatePickerOverlay';
import { Field } from './Field';

interface DateFieldProps {
  label: string;
  value: LocalDate | null;
  onChange(value: LocalDate): void;
  /** Makes the date optional. */
  onClear?: () => void;
  error?: string;
  className?: string;
}

/** Picks today or an earlier date with the system picker. */
export function DateField({
  label,
  value,
  onChange,
  onClear,
  error,
  className,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = value === null ? t('dateField.empty') : formatDate(value);
  const isClearable = onClear !== undefined && value !== null;

  return (
    <Field label={label} error={error} className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-card',
          error ? 'border-destructive' : 'border-outline',
        )}
      >
        <Pressable
          label={t('dateField.summary', { label, date: dateText })}
          onPress={() => setIsPickerOpen(true)}
          className={clsx(
            'min-h-[46px] flex-1 flex-row items-center gap-2 py-2 ps-3',
            !isClearable && 'pe-3',
          )}
        >
          <Text color={value === null ? 'textSecondary' : 'text'} className="flex-1">
            {dateText}
          </Text>
          {!isClearable && <Icon icon={Calendar03Icon} size={20} color="textSecondary" />}
        </Pressable>
        {isClearable && (
          <IconButton
            label={t('dateField.clear', { label })}
            icon={Cancel01Icon}
            size={18}
            color="textSecondary"
            onPress={onClear}
          />
        )}
        {isPickerOpen && (
          <DatePickerOverlay
            label={label}
            value={value}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </View>
    </Field>
  );
}
