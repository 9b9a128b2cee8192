import BarcodeScanIcon from '@hugeicons/core-free-icons/BarcodeScanIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ShelfIllustration } from '@/components/shelves/ShelfIllustration';
import { EmptyState } from '@/components/states/EmptyState';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<ShelfIllustration />}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <ButtonRow>
        <Button
          label={t('library.empty.scan')}
          icon={BarcodeScanIcon}
          onPress={() => navigation.navigate('AddBook', { mode: 'scan' })}
        />
        <Button
          label={t('library.empty.search')}
          icon={Search01Icon}
          variant="secondary"
          onPress={() => navigation.navigate('AddBook', { mode: 'search' })}
        />
      </ButtonRow>
      <View className="mt-1">
        <Button
          label={t('library.empty.import')}
          variant="link"
          onPress={() => navigation.navigate('ImportCsv')}
        />
        <Button
          label={t('library.empty.restore')}
          variant="link"
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
    </EmptyState>
  );
}
