import type { ReactNode } from 'react';

import { TextSpan } from '@/components/Text';
import type { TextRun } from '@/domain/searchExcerpt';
import type { Theme } from '@/themes/themes';

const HIGHLIGHT_ALPHA_HEX = '42';

/** Returns `runs` as children for a `Text`, which reads them to choose its font. */
export function renderHighlightedRuns(runs: TextRun[], { colors }: Theme): ReactNode {
  const highlightStyle = { backgroundColor: colors.chart + HIGHLIGHT_ALPHA_HEX };
  return runs.map(({ text, isMatch }, index) =>
    isMatch ? (
      <TextSpan key={index} style={highlightStyle}>
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}
