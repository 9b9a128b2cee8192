import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { THEME_NAMES } from '@/domain/settings';

import { runTour, TOUR_NAMES } from './tours/tour';

for (const theme of THEME_NAMES) {
  for (const tourName of TOUR_NAMES) {
    test(`${tourName}/${theme} has no serious or critical axe finding`, async ({ page }) => {
      await runTour(tourName, {
        page,
        parameters: { theme },
        async captureState(stateName) {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .analyze();
          const findings = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) =>
              nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
            );
          expect.soft(findings, stateName).toEqual([]);
        },
      });
    });
  }
}
