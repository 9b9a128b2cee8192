import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';

export function BookFooterActions({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label={t('quotes.add')}
          icon={QuoteDownIcon}
          variant="secondary"
          onPress={() => navigation.navigate('EditQuote', { bookId })}
        />
        <Button
          label={t('sessions.log')}
          icon={PlayIcon}
          onPress={() => navigation.navigate('LogSession', { bookId })}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
