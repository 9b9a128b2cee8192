import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@tests/renderApp';
import type { TestContext } from '@tests/testContext';

export async function openImportScreen(context: TestContext) {
  await renderApp(context, 'settings');
  await pressControl(/^Import CSV/);
}

export async function pickCsvFile(context: TestContext, content: string | Uint8Array) {
  context.documentPicker.selectedFile = { name: 'books.csv', bytes: Buffer.from(content) };
  await pressControl(/^Choose (a|another) file/);
}

export async function openImportPreview(context: TestContext, content: string | Uint8Array) {
  await openImportScreen(context);
  await pickCsvFile(context, content);
  await screen.findByRole('heading', { name: /ready to import$/ });
}

/** Returns the list row whose label is `label`. */
export function getListRow(label: string) {
  let element = screen.getByText(label).parent;
  while (element !== null && !element.props.accessible) element = element.parent;
  return element;
}
