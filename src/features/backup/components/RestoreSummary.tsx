import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/StackScreen';
import { Notice } from '@/components/states/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';

import { BackupHeadline } from './BackupHeadline';
import { StoredContents } from './StoredContents';

interface RestoreSummaryProps {
  areSettingsSaved: boolean;
  onDone(): void;
}

export function RestoreSummary({ areSettingsSaved, onDone }: RestoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('restore.doneTitle'));

  return (
    <StackScreen
      title={t('restore.start')}
      exit="back"
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <BackupHeadline icon={CheckmarkCircle02Icon} title={t('restore.doneTitle')} />
      {!areSettingsSaved && <Notice message={t('restore.settingsNotSaved')} />}
      <StoredContents />
    </StackScreen>
  );
}
