import { expect, test, type Page } from '@playwright/test';

import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';

import { findControl, openPreview } from './preview';

async function pickFile(page: Page, buttonName: string, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findControl(page, 'button', buttonName).click(),
  ]);
  await fileChooser.setFiles(file);
}

test('a lapsed reader moves 1,500 imported books to an empty install', async ({ page }) => {
  const buffer = Buffer.from(generateGoodreadsCsv({ rowCount: 1500, seed: 3 }));
  await openPreview(page, '/', { scenario: 'empty', billing: 'active' });
  await findControl(page, 'button', 'Import from Goodreads').click();
  await pickFile(page, 'Choose a file', { name: 'library.csv', mimeType: 'text/csv', buffer });
  await findControl(page, 'button', 'Import 1,500 books').click();
  await page.getByText('books added to your library').waitFor();

  await openPreview(page, '/settings', { billing: 'lapsed' });
  await findControl(page, 'button', 'Backup').click();
  const [backup] = await Promise.all([
    page.waitForEvent('download'),
    findControl(page, 'button', 'Back up').click(),
  ]);
  const backupPath = await backup.path();

  await openPreview(page, '/', { scenario: 'empty' });
  await findControl(page, 'button', 'Restore a backup').click();
  await pickFile(page, 'Restore', backupPath);
  await findControl(page, 'button', 'Restore this backup').click();
  await findControl(page, 'button', 'Replace').click();
  await findControl(page, 'button', 'Done').click();

  await expect(findControl(page, 'tab', 'All, 1,500')).toBeVisible();
});
