import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_CLASSES } from './Card';

/** Separates its children with thin lines. */
export function DividedList({ children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of `ListRow` children. */
export function ListGroup({ className, ...props }: ViewProps): ReactNode {
  return <DividedList className={clsx(CARD_CLASSES, 'px-4', className)} {...props} />;
}
