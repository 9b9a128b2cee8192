import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Pressable } from '@/components/controls/Pressable';
import { Text } from '@/components/Text';
import { SHADOWS } from '@/themes/themes';

interface QuoteCardProps {
  /** The accessible name. */
  label: string;
  caption: string;
  /** Marks the quote that a search result leads to. */
  isHighlighted?: boolean;
  onPress(): void;
  /** The quote: a string or `TextSpan` runs. */
  children: ReactNode;
}

export function QuoteCard({
  label,
  caption,
  isHighlighted = false,
  onPress,
  children,
}: QuoteCardProps): ReactNode {
  return (
    <Pressable
      label={label}
      onPress={onPress}
      accessibilityState={{ selected: isHighlighted }}
      className={clsx(
        'gap-2 rounded-cover bg-quoteBackground p-4',
        isHighlighted && 'border-2 border-s-8 border-brand',
      )}
      style={SHADOWS.paper}
    >
      <Text font="italic" color="quoteText">
        {children}
      </Text>
      {caption !== '' && (
        <Text variant="footnote" color="quoteText" className="opacity-80">
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
