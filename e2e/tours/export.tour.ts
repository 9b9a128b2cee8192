import { captureRunningTask } from '../captureRunningTask';

import type { TourContext } from './tour';

export default async function visitExport(context: TourContext) {
  const { page, t, openApp, pressControl, captureState } = context;

  async function captureResult(stateName: string, heading: string) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await captureState(stateName);
  }

  await openApp('/settings');
  await pressControl(t('settings.exportCsv'));
  await captureResult('csv', t('export.ready.csv'));
  await pressControl(t('common.done'));
  await captureRunningTask(context, 'progress', () => pressControl(t('settings.exportPdf')));
  await captureResult('pdf', t('export.ready.pdf'));

  // The preview fetches the journal's fonts, so blocking them fails the export.
  await page.route(/\.ttf/, (route) => route.abort());
  await pressControl(t('export.shareAgain'));
  await captureResult('failed', t('export.titles.failed'));
  await page.unroute(/\.ttf/);

  await openApp('/settings', { scenario: 'empty', billing: 'active' });
  await pressControl(t('settings.exportPdf'));
  await captureResult('empty', t('export.titles.empty'));
}
