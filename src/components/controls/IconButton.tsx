import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconProps } from '@/components/Icon';

import { Pressable, type PressableProps } from './Pressable';

export function IconButton({
  icon,
  size,
  color,
  isDirectional,
  className,
  ...props
}: IconProps & PressableProps): ReactNode {
  return (
    <Pressable
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={size} color={color} isDirectional={isDirectional} />
    </Pressable>
  );
}
