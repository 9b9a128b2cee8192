import type { TextStyle } from 'react-native';

import type { FontRole, Theme } from './themes';

/** Greek, Armenian to Myanmar (Hebrew, Arabic, Indic, Thai), Hangul and CJK. */
const UNBUNDLED_SCRIPTS = /[\u0370-\u03ff\u0530-\u11ff\u1f00-\u1fff\u2e80-\ud7af]/;

export function needsSystemFont(text: string): boolean {
  return UNBUNDLED_SCRIPTS.test(text);
}

export function getFontStyle(theme: Theme, role: FontRole, isSystemFont: boolean): TextStyle {
  if (isSystemFont) return { fontWeight: role === 'heading' || role === 'strong' ? '600' : '400' };
  return { fontFamily: theme.fonts[role], fontVariant: ['lining-nums'] };
}
