import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { LocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/stores/useClockValue';
import { useTheme } from '@/themes/ThemeScope';

interface DatePickerOverlayProps {
  label: string;
  value: LocalDate | null;
  onChange(value: LocalDate): void;
  onClose(): void;
}

export function DatePickerOverlay({
  label,
  value,
  onChange,
  onClose,
}: DatePickerOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocalization();
  const { colors, isDark } = useTheme();
  const { presentation, DatePicker } = useServices().datePicker;
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(value ?? today);

  function confirmDate(date: LocalDate): void {
    onClose();
    onChange(date);
  }

  const picker = (
    <DatePicker
      label={label}
      value={selectedDate}
      maximumDate={today}
      language={language}
      accentColor={colors.brandText}
      isDark={isDark}
      onChange={presentation === 'dialog' ? confirmDate : setSelectedDate}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') return picker;

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(selectedDate)} />}
    >
      <View className="items-center">{picker}</View>
    </Sheet>
  );
}
