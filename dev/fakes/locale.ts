import type { LocaleService } from '@/services/locale';

export interface FakeLocale extends LocaleService {
  systemLanguageTags: string[];
  reloadCount: number;
}

/** As on a phone, a direction change takes effect only after `reloadApp`. */
export function createFakeLocale(): FakeLocale {
  let isLayoutRightToLeft = false;
  let isNextLayoutRightToLeft = false;

  const locale: FakeLocale = {
    systemLanguageTags: ['en-GB'],
    reloadCount: 0,
    getSystemLanguageTags: () => locale.systemLanguageTags,
    getSystemFirstWeekday: () => null,
    isRightToLeft: () => isLayoutRightToLeft,
    setRightToLeft(isRightToLeft) {
      isNextLayoutRightToLeft = isRightToLeft;
    },
    async reloadApp() {
      isLayoutRightToLeft = isNextLayoutRightToLeft;
      locale.reloadCount++;
    },
  };
  return locale;
}
