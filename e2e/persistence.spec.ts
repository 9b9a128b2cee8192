import { expect, test } from '@playwright/test';

import { findControl, openPreview } from './preview';

test('a scanned book and its progress survive a reload', async ({ page }) => {
  await openPreview(page, '/', { scenario: 'empty', barcode: '9780141439518' });
  await findControl(page, 'button', 'Scan').click();
  await findControl(page, 'button', 'Save').click();
  await findControl(page, 'button', 'Log session').click();
  await findControl(page, 'radio', 'Manual').click();
  await findControl(page, 'textbox', 'To page').fill('120');
  await findControl(page, 'button', 'Save session').click();
  await page.getByText('Session saved').waitFor();

  await openPreview(page);

  await expect(page.getByText(/^Page 120 of \d+$/)).toBeVisible();
});
