import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { ScreenProps } from '@/components/layout/screenProps';
import { StackScreen } from '@/components/layout/StackScreen';

import { ScanPanel } from '../components/ScanPanel';
import { SearchPanel } from '../components/SearchPanel';

const MODES = ['scan', 'search', 'manual'] as const;

export function AddBookScreen({ navigation, route }: ScreenProps<'AddBook'>): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState(route.params?.mode ?? 'scan');

  function openBlankForm(): void {
    navigation.navigate('EditBook', {});
  }

  return (
    <StackScreen title={t('addBook.title')} exit="close">
      <SegmentedControl
        label={t('addBook.title')}
        options={MODES.map((value) => ({ value, label: t(`addBook.mode.${value}`) }))}
        value={mode}
        onChange={(value) => (value === 'manual' ? openBlankForm() : setMode(value))}
      />
      {mode === 'scan' ? <ScanPanel onManualEntry={openBlankForm} /> : <SearchPanel />}
    </StackScreen>
  );
}
