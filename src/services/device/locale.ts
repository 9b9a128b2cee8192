import type { Day } from 'date-fns';
import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { LocaleService } from '../locale';

export const deviceLocale: LocaleService = {
  getSystemLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getSystemFirstWeekday() {
    // expo-localization numbers the weekdays from 1.
    const firstWeekday = getCalendars()[0].firstWeekday;
    return firstWeekday === null ? null : ((firstWeekday - 1) as Day);
  },
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
