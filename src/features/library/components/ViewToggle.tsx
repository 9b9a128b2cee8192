import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import LeftToRightListBulletIcon from '@hugeicons/core-free-icons/LeftToRightListBulletIcon';
import LibraryBigIcon from '@hugeicons/core-free-icons/LibraryBigIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import type { IconData } from '@/components/Icon';
import type { LibraryView } from '@/domain/settings';
import { useSetting } from '@/stores/useSetting';

const NEXT_VIEWS: Record<LibraryView, LibraryView> = {
  grid: 'list',
  list: 'spines',
  spines: 'grid',
};

const VIEW_ICONS: Record<LibraryView, IconData> = {
  grid: GridViewIcon,
  list: LeftToRightListBulletIcon,
  spines: LibraryBigIcon,
};

/** Cycles through the views. Its icon and label name the next one. */
export function ViewToggle(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useSetting('libraryView');
  const nextView = NEXT_VIEWS[view];
  return (
    <IconButton
      label={t(`library.showView.${nextView}`)}
      icon={VIEW_ICONS[nextView]}
      isDirectional
      onPress={() => setView(nextView)}
    />
  );
}
