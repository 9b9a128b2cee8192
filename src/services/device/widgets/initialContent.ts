// expo-widgets evaluates this file at build time, where only relative imports of values resolve.
import type { MessageContent, WidgetPalette, WidgetPalettes } from '../../widgets';

const APP_ICON_PALETTE: WidgetPalette = {
  background: '#6d2a2e',
  text: '#ecd7a4',
  textSecondary: '#ecd7a4',
  accent: '#ecd7a4',
  chart: '#ecd7a4',
  track: '#6d2a2e',
};

export const INITIAL_PALETTES: WidgetPalettes = {
  light: APP_ICON_PALETTE,
  dark: APP_ICON_PALETTE,
  standBy: APP_ICON_PALETTE,
};

/** Shown before the first launch. The language is not known yet, so the text is the app's name. */
export const INITIAL_CONTENT: MessageContent = {
  type: 'message',
  url: 'deckle://library',
  symbol: 'book.closed',
  text: 'Deckle',
};
