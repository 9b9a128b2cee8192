import { readFileSync } from 'node:fs';

import { captureRunningTask } from '../captureRunningTask';
import { pickFile } from '../preview';

import type { TourContext } from './tour';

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

  await pickFile(page, t('restore.start'), {
    name: download.suggestedFilename(),
    buffer: archive.subarray(0, 1000),
  });
  await page.getByText(t('restore.unchanged')).waitFor();
  await captureState('refused');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await pickFile(page, t('restore.start'), { name: download.suggestedFilename(), buffer: archive });
  await page.getByText(t('restore.settingsNote')).waitFor();
  await captureState('preview');
  await pressControl(t('restore.action'));
  await captureState('confirmation');
  await pressControl(t('restore.confirm'));
  await page.getByRole('heading', { name: t('restore.doneTitle') }).waitFor();
  await captureState('restored');
}
