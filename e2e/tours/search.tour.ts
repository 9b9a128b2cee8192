import type { TourContext } from './tour';

export default async function visitSearch({
  page,
  t,
  openApp,
  fillField,
  pressControl,
  captureState,
}: TourContext) {
  async function submitQuery(query: string) {
    await fillField(t('search.fieldLabel'), query);
    await page.keyboard.press('Enter');
  }

  await openApp('/search');
  await captureState('intro');
  await submitQuery('lightho');
  await captureState('results');
  await submitQuery('the');
  await captureState('show-more');
  await submitQuery('zeppelin');
  await captureState('nothing-found');
  await pressControl(t('search.clearQuery'));
  await captureState('recent');
}
