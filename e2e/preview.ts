import type { Locator, Page } from '@playwright/test';

/** Opens `path` in the preview with the URL `parameters` and waits for the first screen. */
export async function openPreview(page: Page, path = '/', parameters: Record<string, string> = {}) {
  // Without its hot-reload sockets, the page ignores source edits during a run.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(`${path}?${new URLSearchParams(parameters)}`);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 120_000 });
}

type Role = Parameters<Page['getByRole']>[0];

/** Returns the last visible element with `role` whose accessible name starts with `name`. */
export function findControl(page: Page, role: Role, name: string): Locator {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
  return page.getByRole(role, { name: new RegExp(`^${escapedName}`) }).last();
}

/** Presses the button `buttonName` and answers its file chooser with `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: { name: string; buffer: Buffer },
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findControl(page, 'button', buttonName).click(),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}
