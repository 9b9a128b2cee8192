import FlashlightIcon from '@hugeicons/core-free-icons/FlashlightIcon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { IconButton } from '@/components/controls/IconButton';
import { THEMES } from '@/themes/themes';
import { ThemeScope, useTheme } from '@/themes/ThemeScope';

const CORNERS_PATH =
  'M2 34V12Q2 2 12 2H34 M238 2H260Q270 2 270 12V34 M270 126V148Q270 158 260 158H238 M34 158H12Q2 158 2 148V126';
const SCAN_LINE_PATH = 'M24 80H248';

interface ViewfinderProps {
  isBusy: boolean;
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({
  isBusy,
  isTorchOn,
  onTorchChange,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  // A light theme's dark marks would disappear over the camera image.
  const overlayTheme = theme.isDark ? theme : THEMES.burgundy;
  const { accent } = overlayTheme.colors;

  return (
    <View className="min-h-80 grow overflow-hidden rounded-card">
      <ThemeScope theme={overlayTheme} className="grow">
        <View className="absolute inset-0 bg-background">{children}</View>
        <View
          aria-hidden
          className={clsx('grow items-center justify-center', isBusy && 'bg-scrim')}
        >
          <Svg width="78%" height={160} viewBox="0 0 272 160" fill="none">
            <Path d={CORNERS_PATH} stroke={accent} strokeWidth={3} strokeLinecap="round" />
            {!isBusy && <Path d={SCAN_LINE_PATH} stroke={accent} strokeWidth={1.25} />}
          </Svg>
          {isBusy && (
            <View className="absolute inset-0 items-center justify-center">
              <ActivityIndicator size="large" color={accent} />
            </View>
          )}
        </View>
        <View className="absolute bottom-4 w-full items-center">
          <IconButton
            role="switch"
            label={t('addBook.torch')}
            aria-checked={isTorchOn}
            icon={FlashlightIcon}
            size={24}
            color={isTorchOn ? 'background' : 'text'}
            onPress={() => onTorchChange(!isTorchOn)}
            className={clsx('rounded-card', isTorchOn ? 'bg-accent' : 'bg-background/60')}
          />
        </View>
      </ThemeScope>
    </View>
  );
}
