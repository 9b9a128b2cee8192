import type { TourContext } from './tour';

export default async function visitShelves({
  page,
  t,
  openApp,
  pressControl,
  fillField,
  captureState,
}: TourContext) {
  await openApp('/shelves');
  await captureState('list');
  await pressControl(t('shelves.options', { name: 'Book club' }));
  await captureState('menu');
  await pressControl(t('common.delete'));
  await captureState('delete');
  await pressControl(t('common.cancel'));
  await page.getByText('Book club', { exact: true }).click();
  await captureState('open');

  await pressControl(t('tabs.Shelves'), 'tab');
  await pressControl(t('shelves.options', { name: 'Book club' }));
  await pressControl(t('shelves.rename'));
  await fillField(t('shelves.name'), 'favourites');
  await pressControl(t('common.save'));
  await captureState('rename-duplicate');

  await openApp('/shelves', { scenario: 'empty' });
  await captureState('empty');
  await pressControl(t('shelves.newShelf'));
  await fillField(t('shelves.name'), 'Books to read aloud on long winter walks');
  await captureState('create');
  await pressControl(t('common.save'));
  await captureState('created');
}
