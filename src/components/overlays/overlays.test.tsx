import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';

import { buildShelf } from '@tests/builders';
import { fillField, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

async function renderShelves() {
  const context = await createTestContext({ shelves: [buildShelf({ name: 'Poetry' })] });
  await renderApp(context, 'shelves');
  return context;
}

/** Opens the "New shelf" sheet and types a name, so that closing it opens a dialog. */
async function openDirtySheet() {
  await pressControl('New shelf');
  await fillField('Shelf name', 'Essays');
}

async function expectFocus({ screenReader }: TestContext, expectedProps: object) {
  await waitFor(() => expect(screenReader.getFocusedView()?.props).toMatchObject(expectedProps));
}

function getOverlayWindows() {
  return screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay');
}

async function emitDeepLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `deckle://${path}` }));
}

describe('the screen reader focus', () => {
  it('moves to the title of a sheet', async () => {
    const context = await renderShelves();

    await pressControl('Options for Poetry');

    await expectFocus(context, { role: 'heading', children: 'Poetry' });
  });

  it('returns to the control that opened a sheet', async () => {
    const context = await renderShelves();
    await pressControl('Options for Poetry');

    await pressControl('Close');

    await expectFocus(context, { accessibilityLabel: 'Options for Poetry' });
  });

  it('returns to the first control after a menu that opened a dialog', async () => {
    const context = await renderShelves();
    await pressControl('Options for Poetry');
    await pressControl('Delete');

    await pressControl('Cancel');

    await expectFocus(context, { accessibilityLabel: 'Options for Poetry' });
  });

  it('moves to the title of a dialog above a sheet', async () => {
    const context = await renderShelves();
    await openDirtySheet();

    await pressControl('Close');

    await expectFocus(context, { role: 'heading', children: 'Discard your changes?' });
  });

  it('returns to the sheet when the dialog above it closes', async () => {
    const context = await renderShelves();
    await openDirtySheet();
    await pressControl('Close');

    await pressControl('Keep editing');

    await expectFocus(context, { accessibilityLabel: 'Close' });
  });

  it('is confined to the top overlay', async () => {
    await renderShelves();
    await openDirtySheet();

    await pressControl('Close');

    expect(getOverlayWindows().map(({ props }) => props.accessibilityContainerViewIsModal)).toEqual(
      [false, true],
    );
  });
});

describe('a toast', () => {
  it('is displayed in the window of an open sheet', async () => {
    failStatements(await renderShelves());
    await openDirtySheet();

    await pressControl('Save');

    const [sheetWindow] = getOverlayWindows();
    expect(within(sheetWindow).getByRole('alert')).toHaveTextContent(/^Couldn’t save that/);
  });

  it('stays after the sheet has closed', async () => {
    await renderShelves();
    await openDirtySheet();

    await pressControl('Save');

    expect(getOverlayWindows()).toEqual([]);
    expect(screen.getByText('Shelf saved')).toBeOnTheScreen();
  });

  it('is announced once', async () => {
    const { screenReader } = await renderShelves();
    await openDirtySheet();

    await pressControl('Save');

    expect(screenReader.announcements).toEqual(['Shelf saved']);
  });
});

describe('a sheet', () => {
  it('dismisses the keyboard when it opens, and not on later renders', async () => {
    await renderShelves();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await openDirtySheet();

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  it('closes on the VoiceOver escape gesture', async () => {
    await renderShelves();
    await pressControl('Options for Poetry');
    const [sheet] = screen.container.queryAll(({ props }) => 'onAccessibilityEscape' in props);

    await fireEvent(sheet, 'accessibilityEscape');

    expect(getOverlayWindows()).toEqual([]);
  });

  it('does not cover a screen that a deep link opens', async () => {
    await renderShelves();
    await openDirtySheet();

    await emitDeepLink('search');

    expect(getOverlayWindows()).toEqual([]);
  });

  it('returns with its text when its screen regains the focus', async () => {
    await renderShelves();
    await openDirtySheet();
    await emitDeepLink('search');

    await pressControl('Shelves', 'tab');

    expect(screen.getByLabelText('Shelf name')).toHaveDisplayValue('Essays');
  });
});
