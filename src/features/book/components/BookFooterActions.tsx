import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';

/** On a narrower screen, the icons would push the buttons onto two lines. */
const MIN_WIDTH_FOR_ICONS = 360;

export function BookFooterActions({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label={t('quotes.add')}
          icon={hasIcons ? QuoteDownIcon : undefined}
          variant="secondary"
          onPress={() => navigation.navigate('EditQuote', { bookId })}
        />
        <Button
          label={t('sessions.log')}
          icon={hasIcons ? PlayIcon : undefined}
          onPress={() => navigation.navigate('LogSession', { bookId })}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
