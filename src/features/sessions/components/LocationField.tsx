import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/services/ServicesContext';

import type { Coordinates } from '../sessionForm';

function CoordinatesRow({ lat, lng, onRemove }: Coordinates & { onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const description = t('diary.coordinates', { latitude: lat, longitude: lng });
  useAnnouncement(description);

  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Location01Icon} size={18} color="accent" />
      <Text variant="caption" color="textSecondary" className="flex-1">
        {description}
      </Text>
      <IconButton
        label={t('diary.removeLocation')}
        icon={Cancel01Icon}
        size={18}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

interface LocationFieldProps {
  value: Coordinates | null;
  onChange(value: Coordinates | null): void;
}

/** Reads the position, and so requests the permission, only when the reader presses its button. */
export function LocationField({ value, onChange }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const locationMutation = useMutation({
    mutationFn: () => location.getCurrentLocation(),
    onSuccess(result) {
      if (result.outcome === 'located') onChange({ lat: result.lat, lng: result.lng });
    },
  });
  const outcome = locationMutation.data?.outcome;

  if (value !== null) return <CoordinatesRow {...value} onRemove={() => onChange(null)} />;
  return (
    <View>
      <Button
        label={locationMutation.isPending ? t('diary.locating') : t('diary.useLocation')}
        icon={Location01Icon}
        variant="link"
        isBusy={locationMutation.isPending}
        onPress={locationMutation.mutate}
        labelAlign="start"
        className="self-start"
      />
      {outcome !== undefined && outcome !== 'located' && (
        <View className="pb-3">
          <Notice message={t(`diary.locationErrors.${outcome}`)} />
        </View>
      )}
    </View>
  );
}
