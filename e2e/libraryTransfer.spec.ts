import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';

import { findControl, openPreview, pickFile } from './preview';

test('a lapsed reader moves 1,500 imported books to an empty install', async ({ page }) => {
  const buffer = Buffer.from(generateGoodreadsCsv({ rowCount: 1500, seed: 3 }));
  await openPreview(page, '/', { scenario: 'empty', billing: 'active' });
  await findControl(page, 'button', 'Import from Goodreads').click();
  await pickFile(page, 'Choose a file', { name: 'library.csv', buffer });
  await findControl(page, 'button', 'Import 1,500 books').click();
  await page.getByText('books added to your library').waitFor();

  await openPreview(page, '/settings', { billing: 'lapsed' });
  await findControl(page, 'button', 'Backup').click();
  const [backup] = await Promise.all([
    page.waitForEvent('download'),
    findControl(page, 'button', 'Back up').click(),
  ]);
  const backupFile = {
    name: backup.suggestedFilename(),
    buffer: readFileSync(await backup.path()),
  };

  await openPreview(page, '/', { scenario: 'empty' });
  await findControl(page, 'button', 'Restore a backup').click();
  await pickFile(page, 'Restore', backupFile);
  await findControl(page, 'button', 'Restore this backup').click();
  await findControl(page, 'button', 'Replace').click();
  await findControl(page, 'button', 'Done').click();

  await expect(findControl(page, 'tab', 'All, 1,500')).toBeVisible();
});
