import { findControl } from '../preview';

import type { TourContext } from './tour';

export default async function visitEditBook({
  page,
  t,
  openApp,
  pressControl,
  fillField,
  captureState,
}: TourContext) {
  await openApp('/book/jane-eyre');
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await captureState('form');

  await pressControl(t('editBook.cover.add'));
  await pressControl(t('editBook.cover.findInCatalogue'));
  await captureState('catalogue-covers');
  await pressControl('Jane Eyre');
  await pressControl(t('editBook.cover.change'));
  await captureState('cover-actions');
  await pressControl(t('common.close'));

  await pressControl(t('editBook.addGenre'));
  await captureState('genres');
  await fillField(t('editBook.genreField'), 'Gothic');
  await captureState('typed-genre');
  await pressControl(t('common.done'));

  await findControl(page, 'button', t('editBook.delete')).scrollIntoViewIfNeeded();
  await captureState('form-end');
  await pressControl(t('status.reading'), 'radio');
  await captureState('reread');
  await pressControl(t('bookDetail.reread.start'));
  await pressControl(t('editBook.delete'));
  await captureState('delete');
  await pressControl(t('common.cancel'));

  await pressControl(t('editBook.addAuthor'));
  await fillField(t('editBook.title'), '');
  await fillField(t('editBook.pageCount'), '0');
  await fillField(t('bookDetail.facts.isbn'), '9780141441147');
  await pressControl(t('common.save'));
  await captureState('errors');
  await pressControl(t('common.close'));
  await captureState('discard');
}
