import { findControl } from '../preview';

import type { TourContext } from './tour';

const LONG_PRESS_MS = 900;

async function visitViews({ page, t, pressControl, captureState }: TourContext) {
  async function captureView(view: string) {
    await captureState(view);
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 900);
    await captureState(`${view}-scrolled`);
    await pressControl(t('tabs.Library'), 'tab');
    await findControl(page, 'button', 'To the Lighthouse').click({ delay: LONG_PRESS_MS });
    await captureState(`${view}-selection`);
    await pressControl(t('selection.cancel'));
  }

  await findControl(page, 'button', t('library.sortBy')).waitFor();
  await captureView('grid');
  await pressControl(t('library.showView.list'));
  await captureView('list');
  await pressControl(t('library.showView.spines'));
  await captureView('spines');
  await pressControl(t('library.showView.grid'));
}

async function visitFilters({ t, pressControl, captureState }: TourContext) {
  await pressControl(t('library.sortBy'));
  await captureState('sort');
  await pressControl(t('library.sort.title'), 'radio');
  await pressControl(t('library.filterByShelf'));
  await captureState('shelf-filter');
  await pressControl('Favourites', 'radio');
  await pressControl(t('status.dnf'), 'tab');
  await captureState('no-match');
  await pressControl(t('library.allStatuses'), 'tab');
}

async function visitSelection({ page, t, pressControl, captureState }: TourContext) {
  await page
    .getByRole('button', { name: t('status.finished') })
    .first()
    .click({ delay: LONG_PRESS_MS });
  await pressControl(t('selection.selectAll'));
  await pressControl(t('tabs.Shelves'));
  await captureState('selection-shelves');
  await pressControl(t('common.done'));
  await pressControl(t('library.status'));
  await captureState('selection-status');
  await pressControl(t('status.reading'));
  await captureState('selection-reread');
  await pressControl(t('common.cancel'));
  await pressControl(t('library.status'));
  await pressControl(t('status.want'));
  await captureState('selection-clear-dates');
  await pressControl(t('common.cancel'));
  await pressControl(t('common.delete'));
  await captureState('selection-delete');
}

export default async function visitLibrary(context: TourContext) {
  await context.openApp('/library');
  await visitViews(context);
  await visitFilters(context);
  await visitSelection(context);

  await context.openApp('/library', { scenario: 'empty' });
  await context.captureState('empty');
}
