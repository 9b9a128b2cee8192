import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';

const REASON_ICONS = { locked: SquareLock02Icon, empty: BookOpen01Icon, failed: AlertCircleIcon };

interface ExportUnavailableProps {
  title: string;
  reason: keyof typeof REASON_ICONS;
  actionLabel: string;
  onAction(): void;
}

/** Explains why there is no file, and offers the action that resolves it. */
export function ExportUnavailable({
  title,
  reason,
  actionLabel,
  onAction,
}: ExportUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const heading = t(`export.titles.${reason}`);
  useAnnouncement(heading);

  return (
    <StackScreen
      title={title}
      exit="back"
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={heading}
        message={t(`export.messages.${reason}`)}
      />
    </StackScreen>
  );
}
