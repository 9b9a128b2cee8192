import type { Page } from '@playwright/test';

import type { TourContext } from './tour';

function scrollToText(page: Page, text: string, block: ScrollLogicalPosition = 'start') {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, options) => element.scrollIntoView(options), { block });
}

export default async function visitStats({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  async function captureCards(stateName: string) {
    await scrollToText(page, t('goal.title'), 'end');
    await captureState(stateName);
    await scrollToText(page, t('stats.topGenres'));
    await captureState(`${stateName}-genres`);
    await scrollToText(page, t('stats.calendar'));
    await captureState(`${stateName}-calendar`);
  }

  await openApp('/stats');
  await captureCards('current-year');

  await pressControl(t('stats.year') + t('common.listSeparator'));
  await captureState('year-sheet');
  await page.getByRole('radio').nth(1).click();
  await captureCards('previous-year');

  await scrollToText(page, t('stats.booksPerMonth'));
  await captureState('months');
  const monthsCard = page.getByRole('heading', { name: t('stats.booksPerMonth') }).locator('../..');
  await monthsCard.getByRole('button', { disabled: false }).first().click();
  await captureState('month-sheet');

  await openApp('/stats', { scenario: 'limit' });
  await captureCards('locked');
  await pressControl(t('goal.change'));
  await captureState('goal-sheet');

  await openApp('/stats', { scenario: 'empty', billing: 'active' });
  await captureCards('empty');
  await pressControl(t('goal.set'));
  await page.getByRole('textbox').fill('1000');
  await pressControl(t('common.save'));
  await captureState('goal-error');
}
