import { expect, test } from '@playwright/test';

import { findControl, openPreview } from './preview';

const DRAG_START_DELAY_MS = 500;
const SHELF_ROW_HEIGHT = 120;

test('dragging a shelf by its handle stores the new order', async ({ page }) => {
  await openPreview(page, '/shelves');
  const firstRow = page.getByRole('button', { name: /, \d+ books$/ }).first();
  const handle = findControl(page, 'button', 'Reorder Favourites');
  const { x, y } = (await handle.boundingBox())!;

  await handle.hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(x, y + 1.3 * SHELF_ROW_HEIGHT, { steps: 20 });
  await page.mouse.up();
  await expect(firstRow).toHaveAccessibleName(/^Book club/);
  await page.reload();

  await expect(firstRow).toHaveAccessibleName(/^Book club/);
});

test('pressing the active Library tab scrolls to the top', async ({ page }) => {
  await openPreview(page, '/library');
  const currentBookCard = findControl(page, 'button', 'Now reading');
  await currentBookCard.hover();
  await page.mouse.wheel(0, 900);
  await expect(currentBookCard).not.toBeInViewport();

  await findControl(page, 'tab', 'Library').click();

  await expect(currentBookCard).toBeInViewport();
});
