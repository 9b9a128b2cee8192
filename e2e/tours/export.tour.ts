import type { TourContext } from './tour';

export default async function visitExport({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  async function captureResult(stateName: string, heading: string) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await captureState(stateName);
  }

  await openApp('/settings');
  await pressControl(t('settings.exportCsv'));
  await captureResult('csv', t('export.ready.csv'));
  await pressControl(t('common.done'));
  await pressControl(t('settings.exportPdf'));
  await captureResult('pdf', t('export.ready.pdf'));

  await page.route(/\.ttf/, (route) => route.abort());
  await pressControl(t('export.shareAgain'));
  await captureResult('failed', t('export.titles.failed'));
  await page.unroute(/\.ttf/);

  await openApp('/settings', { scenario: 'empty', billing: 'active' });
  await pressControl(t('settings.exportPdf'));
  await captureResult('empty', t('export.titles.empty'));
}
