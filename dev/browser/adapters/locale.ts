import type { LocaleService } from '@/services/locale';

/** As on a phone, the layout direction is fixed once the app has read it, until a reload. */
export function createBrowserLocale(): LocaleService {
  let isNextLayoutRightToLeft = false;
  let isLayoutRightToLeft: boolean | undefined;

  return {
    getSystemLanguageTags: () => [...navigator.languages],
    getSystemFirstWeekday: () => null,
    isRightToLeft: () => (isLayoutRightToLeft ??= isNextLayoutRightToLeft),
    setRightToLeft(isRightToLeft) {
      isNextLayoutRightToLeft = isRightToLeft;
    },
    reloadApp: async () => window.location.assign('/'),
  };
}
