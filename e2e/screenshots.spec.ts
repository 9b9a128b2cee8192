import { test } from '@playwright/test';

import { THEME_NAMES } from '@/domain/settings';

import { runTour, TOUR_NAMES } from './tours/tour';

const LAYOUT_DELAY_MS = 350;
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 693 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  ...THEME_NAMES.map((theme) => ({ name: theme, phone: REGULAR_PHONE, parameters: { theme } })),
  ...['de', 'ar', 'ja', 'ta'].map((language) => ({
    name: `${language}-320`,
    phone: SMALL_PHONE,
    parameters: { language },
  })),
  { name: 'largest-text', phone: REGULAR_PHONE, parameters: { fontScale: '3.1' } },
];

for (const { name, phone, parameters } of VARIANTS) {
  for (const tourName of TOUR_NAMES) {
    test(`${tourName}/${name}`, async ({ page }) => {
      await page.setViewportSize(phone.viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });

      await runTour(tourName, {
        page,
        parameters,
        async captureState(stateName) {
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({
            path: `output/screenshots/${name}/${tourName}-${stateName}.png`,
          });
        },
      });
    });
  }
}
