import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { SHADOWS } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

import type { ExportFormat } from '../shareExport';

/** Paths in a 132 × 176 view box: filled shapes, text lines and thin rules. */
const DRAWINGS = {
  csv: {
    shapes: 'M14 18h104v20H14z',
    textLines: [48, 68, 88, 108, 128, 148]
      .map((y, rowIndex) => `M21 ${y}h${rowIndex % 2 === 0 ? 32 : 22}M67 ${y}h18M99 ${y}h10`)
      .join(''),
    rules:
      'M14 38v120h104V38M14 58h104M14 78h104M14 98h104M14 118h104M14 138h104M60 38v120M92 38v120',
  },
  pdf: {
    shapes: 'M34 84h18v27H34zM57 84h18v27H57zM80 84h18v27H80zM66 26l4 4l-4 4l-4-4z',
    textLines: 'M36 50h60M48 62h36M44 130h44M44 140h44',
    rules: 'M10 10h112v156H10zM13 13h106v150H13zM26 112h80',
  },
};

/** A sheet of paper with a miniature of the exported file. */
export function DocumentIllustration({ format }: { format: ExportFormat }): ReactNode {
  const { colors } = useTheme();
  const { shapes, textLines, rules } = DRAWINGS[format];

  return (
    <View aria-hidden className="mb-2 rounded-cover bg-quoteBackground" style={SHADOWS.cover}>
      <Svg width={132} height={176} viewBox="0 0 132 176">
        <Path d={shapes} fill={colors.brand} />
        <G fill="none" stroke={colors.quoteText} strokeOpacity={0.35}>
          <Path d={rules} strokeWidth={0.8} />
          <Path d={textLines} strokeWidth={3.5} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}
