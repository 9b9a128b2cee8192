import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="destructive">
      {message}
    </Text>
  );
}

interface FieldProps {
  label?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** Puts a label above a control and its validation error below it. */
export function Field({ label, error, className, children }: FieldProps): ReactNode {
  return (
    <View className={clsx('gap-1.5', className)}>
      {label !== undefined && (
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}
