import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import DashboardSquare01Icon from '@hugeicons/core-free-icons/DashboardSquare01Icon';
import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import SparklesIcon from '@hugeicons/core-free-icons/SparklesIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { Section } from '@/components/layout/Section';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';

const NETWORK_REQUESTS = [
  { name: 'catalogue', icon: Search01Icon, hosts: ['openlibrary.org'] },
  { name: 'covers', icon: Image01Icon, hosts: ['covers.openlibrary.org', 'archive.org'] },
  { name: 'store', icon: SparklesIcon, hosts: ['apple.com'] },
] as const;

const DEVICE_TOPICS = [
  { name: 'backup', icon: FolderOpenIcon },
  { name: 'location', icon: Location01Icon },
  { name: 'camera', icon: Camera01Icon },
  { name: 'widgets', icon: DashboardSquare01Icon },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useLocalization();

  // The cards are focusable so that a hardware keyboard can scroll the screen.
  return (
    <StackScreen title={t('privacy.title')} exit="back">
      <EmptyState
        icon={Shield01Icon}
        title={t('settings.privacyPromise')}
        message={t('privacy.summary')}
      />
      <Section title={t('privacy.networkSection')}>
        <Card tabIndex={0} className="gap-5">
          {NETWORK_REQUESTS.map(({ name, icon, hosts }) => (
            <IconParagraph
              key={name}
              icon={icon}
              title={t(`privacy.requests.${name}.title`)}
              subtitle={formatDetails([...hosts])}
              description={t(`privacy.requests.${name}.description`)}
            />
          ))}
        </Card>
        <Text variant="caption" color="textSecondary" className="mb-2">
          {t('privacy.networkNote')}
        </Text>
      </Section>
      <Section title={t('privacy.deviceSection')}>
        <Card tabIndex={0} className="gap-5">
          {DEVICE_TOPICS.map(({ name, icon }) => (
            <IconParagraph
              key={name}
              icon={icon}
              title={t(`privacy.topics.${name}.title`)}
              description={t(`privacy.topics.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
    </StackScreen>
  );
}
