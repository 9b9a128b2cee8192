import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { YearSheet } from '@/components/overlays/YearSheet';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';

interface YearPickerProps {
  year: number;
  onChange(year: number): void;
}

export function YearPicker({ year, onChange }: YearPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDigits, formatList } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        label={formatList([t('stats.year'), formatDigits(year)])}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1 px-2.5 active:opacity-60"
      >
        <Text variant="subheading" font="strong">
          {formatDigits(year)}
        </Text>
        <Icon icon={ArrowDown01Icon} size={18} />
      </Pressable>
      {isOpen && <YearSheet year={year} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
