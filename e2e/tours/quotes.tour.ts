import { expect } from '@playwright/test';

import type { TourContext } from './tour';

export default async function visitQuotes({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  await openApp('/search');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('silvery');
  const quoteCard = page.getByRole('button', { name: /silvery/ });
  await quoteCard.click();
  await page.getByRole('button', { name: t('quotes.add') }).waitFor();
  await expect(quoteCard).toBeInViewport();
  await captureState('focused');

  await quoteCard.click();
  await captureState('edit');
  await pressControl(t('quotes.delete'));
  await captureState('delete');
  await pressControl(t('common.cancel'));
  await pressControl(t('common.close'));

  await pressControl(t('quotes.add'));
  await captureState('add');
  await pressControl(t('quotes.save'));
  await captureState('missing-text');
}
