import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  error?: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  startAccessory?: ReactNode;
  /** After the text, or below it in a multiline field. */
  endAccessory?: ReactNode;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-destructive';
  return isFocused ? 'border-accent' : 'border-outline';
}

export function TextField({
  error,
  isLabelHidden = false,
  startAccessory,
  endAccessory,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : props.label} error={error} className={className}>
      <View
        className={clsx(
          'rounded-control border bg-card px-3',
          !props.multiline && 'flex-row items-center gap-2',
          getBorderClass(Boolean(error), isFocused),
        )}
      >
        {startAccessory}
        <TextInput
          className={clsx(
            'px-0',
            props.multiline ? 'min-h-28 py-3' : 'min-h-[46px] min-w-0 flex-1 py-2',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {endAccessory}
      </View>
    </Field>
  );
}
