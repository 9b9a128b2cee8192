import { readFileSync } from 'node:fs';

import { captureRunningTask } from '../captureRunningTask';

import type { TourContext } from './tour';

async function pickBackup({ page, t, pressControl }: TourContext, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('restore.start'));
  await (await fileChooser).setFiles({ name, mimeType: 'application/zip', buffer });
}

export default async function visitBackup(context: TourContext) {
  const { page, t, openApp, pressControl, captureState } = context;

  await openApp('/settings');
  await pressControl(t('settings.backup'));
  await captureState('overview');

  const downloadEvent = page.waitForEvent('download');
  await captureRunningTask(context, 'progress', () => pressControl(t('backup.backUp')));
  const download = await downloadEvent;
  const archive = readFileSync(await download.path());
  await captureState('created');
  await page.getByText(t('backup.created')).first().waitFor({ state: 'hidden' });

  await pickBackup(context, download.suggestedFilename(), archive.subarray(0, 1000));
  await page.getByText(t('restore.unchanged')).waitFor();
  await captureState('refused');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await pickBackup(context, download.suggestedFilename(), archive);
  await page.getByText(t('restore.settingsNote')).waitFor();
  await captureState('preview');
  await pressControl(t('restore.action'));
  await captureState('confirmation');
  await pressControl(t('restore.confirm'));
  await page.getByRole('heading', { name: t('restore.doneTitle') }).waitFor();
  await captureState('restored');
}
