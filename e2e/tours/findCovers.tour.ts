import { findControl } from '../preview';

import type { TourContext } from './tour';

export default async function visitFindCovers({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  async function openFindCovers(parameters?: Record<string, string>) {
    await openApp('/settings', parameters);
    await pressControl(t('settings.findCovers'));
  }

  await openFindCovers();
  await captureState('ready');
  await pressControl(t('findCovers.start'));
  await findControl(page, 'heading', t('findCovers.done.title')).waitFor();
  await captureState('done');
  await pressControl(t('common.done'));
  await pressControl(t('settings.findCovers'));
  await captureState('empty');

  await openFindCovers({ catalogue: 'pending' });
  await pressControl(t('findCovers.start'));
  await captureState('running');
  await pressControl(t('common.cancel'));
  await findControl(page, 'button', t('findCovers.resume')).waitFor();
  await captureState('cancelled');

  await openFindCovers({ catalogue: 'error' });
  await pressControl(t('findCovers.start'));
  await captureState('error');

  await openFindCovers({ network: 'offline' });
  await pressControl(t('findCovers.start'));
  await captureState('offline');
}
