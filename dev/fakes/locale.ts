import type { LocaleService } from '@/services/locale';

export interface FakeLocale extends LocaleService {
  systemLanguageTags: string[];
}

/** As on a phone, a direction change takes effect only after `reloadApp`. */
export function createFakeLocale(): FakeLocale {
  let isLayoutRightToLeft = false;
  let isNextLayoutRightToLeft = false;

  const locale: FakeLocale = {
    systemLanguageTags: ['en-GB'],
    getSystemLanguageTags: () => locale.systemLanguageTags,
    getSystemFirstWeekday: () => null,
    isRightToLeft: () => isLayoutRightToLeft,
    setRightToLeft(isRightToLeft) {
      isNextLayoutRightToLeft = isRightToLeft;
    },
    async reloadApp() {
      isLayoutRightToLeft = isNextLayoutRightToLeft;
    },
  };
  return locale;
}
