import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Notice } from '@/components/states/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsLargeText } from '@/themes/useFontScale';

import { useCoverSearch } from '../hooks/useCoverSearch';

import { CoverPreviewRow } from './CoverPreviewRow';
import { CoverSearchSummary } from './CoverSearchSummary';
import { WakeLock } from './WakeLock';

export interface CoverSearchScope {
  candidateCount: number;
  previewBookIds: string[];
}

export function CoverSearchView({ candidateCount, previewBookIds }: CoverSearchScope): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, progress, startSearch, cancelSearch } = useCoverSearch();
  const title =
    status === 'ready'
      ? t('findCovers.ready.title', { count: candidateCount })
      : t(`findCovers.${status}.title`);
  useAnnouncement(title);

  function renderAction(): ReactNode {
    switch (status) {
      case 'ready':
        return <Button label={t('findCovers.start')} onPress={startSearch} />;
      case 'running':
        return <Button label={t('common.cancel')} variant="secondary" onPress={cancelSearch} />;
      case 'done':
        return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
      default:
        return (
          <Button
            label={status === 'cancelled' ? t('findCovers.resume') : t('common.tryAgain')}
            onPress={startSearch}
          />
        );
    }
  }

  // At large text sizes the privacy notice is out of view, and a fixed Start button would bypass it.
  const isActionInline = useIsLargeText() && status === 'ready';

  return (
    <StackScreen
      title={t('settings.findCovers')}
      exit="back"
      footer={!isActionInline && renderAction()}
    >
      {status === 'running' && <WakeLock />}
      <EmptyState
        illustration={<CoverPreviewRow bookIds={previewBookIds} />}
        title={title}
        message={t(`findCovers.${status}.message`)}
      >
        {status === 'ready' ? (
          <Notice icon={Shield01Icon} message={t('findCovers.privacy')} />
        ) : (
          <CoverSearchSummary progress={progress} candidateCount={candidateCount} />
        )}
        {status === 'done' && progress.failedDownloadCount > 0 && (
          <Notice message={t('findCovers.downloadsFailed')} />
        )}
        {isActionInline && renderAction()}
      </EmptyState>
    </StackScreen>
  );
}
