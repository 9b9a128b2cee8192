import type { TourContext } from './tour';

export default async function visitYearlyReview({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  async function openReview(parameters?: Record<string, string>) {
    await openApp('/stats', parameters);
    await pressControl(t('yearlyReview.title'));
    await page.getByText(t('yearlyReview.cardTitle')).waitFor();
  }

  await openReview();
  await captureState('card');
  await page
    .getByText(t('yearlyReview.topRated'))
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureState('highlights');
  await pressControl(t('stats.year'));
  await captureState('year-sheet');
  await page.getByRole('radio').last().click();
  await captureState('earliest-year');

  await openReview({ scenario: 'empty', billing: 'active' });
  await captureState('empty');
}
