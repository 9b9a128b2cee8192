import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon, type IconData } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

const ROW_CLASSES = 'min-h-[50px] flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconData;
  /** Shown before the label, for example a cover. */
  startAccessory?: ReactNode;
  /** Without it the row is static text. */
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
  hasProBadge?: boolean;
  hasChevron?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  startAccessory,
  onPress,
  role = 'button',
  isChecked,
  isDestructive = false,
  hasProBadge = false,
  hasChevron = onPress !== undefined && isChecked === undefined,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  // At large text sizes a long word needs the width of the icon and the chevron.
  const isLargeText = useIsLargeText();
  const accessibleName = formatList(
    [label, description, value, hasProBadge ? t('common.pro') : undefined].filter(
      (part) => part !== undefined,
    ),
  );

  const content = (
    <>
      {startAccessory}
      {icon && !isLargeText && (
        <Icon icon={icon} color={isDestructive ? 'destructive' : 'textSecondary'} />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            font={isChecked ? 'strong' : 'regular'}
            color={isDestructive ? 'destructive' : 'text'}
            className="max-w-full shrink"
          >
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color="textSecondary" className="max-w-full shrink">
              {value}
            </Text>
          )}
          {hasProBadge && <ProBadge />}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isChecked && <Icon icon={Tick02Icon} color="brandText" />}
      {hasChevron && !isLargeText && (
        <Icon icon={ArrowRight01Icon} size={18} color="textSecondary" isDirectional />
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      label={accessibleName}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(ROW_CLASSES, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}
