import { expect, test } from '@playwright/test';

import { runTour, TOUR_NAMES } from './tours/tour';

for (const tourName of TOUR_NAMES) {
  test(`${tourName} sends no request beyond the preview's origin`, async ({ page, baseURL }) => {
    const origins = new Set<string>();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

    await runTour(tourName, { page, parameters: {}, captureState: async () => {} });

    expect([...origins]).toEqual([baseURL]);
  });
}
