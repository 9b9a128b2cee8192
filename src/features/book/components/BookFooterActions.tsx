import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import QuotesIcon from '@hugeicons/core-free-icons/QuotesIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { useWrapDetection } from '@/components/useWrapDetection';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

const HALF_ROW_CLASSES = 'min-w-[46%] max-w-full grow';

/** If the labels do not fit side by side, "Add quote" becomes an icon. Large text stacks them. */
export function BookFooterActions({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const { hasWrapped, detectWrap } = useWrapDetection();
  const hasIcons = !isNarrowWindow && !isLargeText;
  const isCompact = hasWrapped && !isLargeText;

  function openQuoteForm(): void {
    navigation.navigate('EditQuote', { bookId });
  }

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-3">
        {isCompact ? (
          <IconButton
            label={t('quotes.add')}
            icon={QuotesIcon}
            onPress={openQuoteForm}
            className="min-w-14 rounded-control bg-controlBackground"
          />
        ) : (
          <Button
            label={t('quotes.add')}
            icon={hasIcons ? QuoteDownIcon : undefined}
            variant="secondary"
            onPress={openQuoteForm}
            className={HALF_ROW_CLASSES}
          />
        )}
        <View className={isCompact ? 'flex-1' : HALF_ROW_CLASSES} onLayout={detectWrap}>
          <Button
            label={t('sessions.log')}
            icon={hasIcons ? PlayIcon : undefined}
            onPress={() => navigation.navigate('LogSession', { bookId })}
          />
        </View>
      </View>
    </ScreenFooter>
  );
}
