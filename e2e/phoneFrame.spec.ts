import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Preview controls' }).waitFor({ timeout: 120_000 });
});

test('a wide window opens the sample library in a frame', async ({ page }) => {
  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'All, 24' })).toBeVisible();
});

test('the control panel loads another scenario', async ({ page }) => {
  await page.getByLabel('scenario').selectOption('empty');

  await expect(page.frameLocator('iframe').getByText('Add your first book')).toBeVisible();
});
