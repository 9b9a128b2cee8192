import type { TourContext } from './tour';

export default async function visitAddBook({
  page,
  t,
  openApp,
  pressControl,
  fillField,
  captureState,
}: TourContext) {
  async function submitSearch(query: string) {
    await fillField(t('addBook.searchField'), query);
    await pressControl(t('addBook.mode.search'));
  }

  await openApp('/library');
  await pressControl(t('library.addBook'));
  await captureState('scan');
  await page.getByRole('switch', { name: t('addBook.torch') }).click();
  await captureState('torch');
  await pressControl(t('addBook.mode.search'), 'radio');
  await captureState('search');
  await submitSearch('austen');
  await captureState('results');
  await pressControl('Pride and Prejudice');
  await captureState('prefilled');
  await pressControl(t('common.close'));
  await submitSearch('The Voyage Out');
  await captureState('lookup-failed');
  await pressControl(t('common.close'));
  await submitSearch('9780141439686');
  await pressControl(t('common.save'));
  await captureState('duplicate');

  await openApp('/library', { catalogue: 'pending', barcode: '9780141439518' });
  await pressControl(t('library.addBook'));
  await captureState('scan-pending');
  await pressControl(t('addBook.mode.search'), 'radio');
  await submitSearch('austen');
  await captureState('search-pending');

  await openApp('/library', { camera: 'denied' });
  await pressControl(t('library.addBook'));
  await captureState('camera-denied');
}
