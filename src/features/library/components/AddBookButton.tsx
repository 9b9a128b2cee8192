import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { useProGate } from '@/queries/useProGate';
import { SHADOWS } from '@/themes/themes';

const BUTTON_SIZE = 56;

/** Returns the bottom padding that lets content scroll clear of the tab bar and this button. */
export function useAddBookButtonInset(): number {
  return useTabBarInset() + BUTTON_SIZE;
}

/** A floating action button, or a bare icon for the header. */
export function AddBookButton({ isFloating = true }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWhenUnlocked } = useProGate('addBook');
  const bottom = useTabBarInset();
  const buttonProps = {
    label: t('library.addBook'),
    icon: Add01Icon,
    onPress: () => runWhenUnlocked(() => navigation.navigate('AddBook')),
  };

  if (!isFloating) return <IconButton {...buttonProps} size={24} />;
  return (
    <IconButton
      {...buttonProps}
      size={28}
      color="onBrand"
      className="absolute end-5 rounded-tabBar bg-brand"
      style={[SHADOWS.floating, { bottom, width: BUTTON_SIZE, height: BUTTON_SIZE }]}
    />
  );
}
