import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { emitAppState, fillField, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, type TestContext } from '@tests/testContext';

const LOOKUP_FAILED_MESSAGE = "Couldn't reach the catalogue — enter manually";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openAddBook() {
  await renderApp(context);
  await pressControl('Add book');
}

async function scanBarcode(digits: string) {
  await act(async () => context.scanner.actions.barcode.run(digits));
}

async function submitSearch(query: string) {
  await pressControl('Search', 'radio');
  await fillField('Title, author or ISBN', query);
  await fireEvent(screen.getByLabelText('Title, author or ISBN'), 'submitEditing');
}

describe('Scan', () => {
  it('makes one lookup for a barcode that appears in several frames', async () => {
    const lookupSpy = jest.spyOn(context.catalogue, 'lookupIsbn');
    await openAddBook();

    await scanBarcode('9780141439518');
    await screen.findByLabelText('Title');

    expect(lookupSpy).toHaveBeenCalledTimes(1);
  });

  it('keeps scanning after an EAN-13 that is not an ISBN', async () => {
    await openAddBook();

    await scanBarcode('4006381333931');
    await scanBarcode('9780141439518');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pride and Prejudice');
  });

  it.each(['empty', 'timeout', 'error'] as const)(
    'opens a blank form with the ISBN when the catalogue state is %s',
    async (state) => {
      context.catalogue.control.setValue(state);
      context.catalogue.timeoutMs = 0;
      await openAddBook();

      await scanBarcode('9780141439518');

      expect(await screen.findByText(LOOKUP_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
      expect(screen.getByLabelText('ISBN')).toHaveDisplayValue('9780141439518');
    },
  );

  it('shows that a lookup is pending', async () => {
    jest.spyOn(context.catalogue, 'lookupIsbn').mockReturnValue(new Promise(() => {}));
    await openAddBook();

    await scanBarcode('9780141439518');

    expect(await screen.findByText('Looking up the book…')).toBeOnTheScreen();
  });

  it('ignores a result that arrives after the reader chose Manual', async () => {
    let resolveLookup: (record: null) => void;
    jest
      .spyOn(context.catalogue, 'lookupIsbn')
      .mockReturnValue(new Promise((resolve) => (resolveLookup = resolve)));
    await openAddBook();
    await scanBarcode('9780141439518');
    await pressControl('Manual', 'radio');

    await act(async () => resolveLookup(null));

    expect(screen.queryByText(LOOKUP_FAILED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('stops the camera while another screen is on top', async () => {
    await openAddBook();
    await screen.findByTestId('camera-preview');

    await pressControl('Manual', 'radio');

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('scans again after the form is closed', async () => {
    await openAddBook();
    await scanBarcode('9780141439518');
    await screen.findByLabelText('Title');
    await pressControl('Close');

    await scanBarcode('9780141439587');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Emma');
  });

  it('turns the torch on', async () => {
    await openAddBook();

    await pressControl('Torch', 'switch');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  it('explains a camera that cannot start', async () => {
    context.scanner.control.setValue('unavailable');

    await openAddBook();

    expect(await screen.findByText('Couldn’t start the camera')).toBeOnTheScreen();
  });
});

describe('Scan with the camera permission denied', () => {
  beforeEach(async () => {
    context.scanner.control.setValue('denied');
    await openAddBook();
  });

  it('opens the system settings', async () => {
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers manual entry', async () => {
    await pressControl('Manual entry');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('starts the camera when the app returns with the permission granted', async () => {
    await screen.findByText('Camera access is off');

    context.scanner.control.setValue('granted');
    await emitAppState('active');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  beforeEach(openAddBook);

  it('sends nothing until the query is submitted', async () => {
    const searchSpy = jest.spyOn(context.catalogue, 'searchTitle');

    await pressControl('Search', 'radio');
    await fillField('Title, author or ISBN', 'Emma');

    expect(searchSpy).not.toHaveBeenCalled();
  });

  it('prefills the form from the chosen result', async () => {
    await submitSearch('austen');

    await pressControl(/^Emma, Jane Austen/);

    expect(await screen.findByLabelText('Pages')).toHaveDisplayValue('474');
  });

  it('looks up a typed ISBN-10 as an ISBN', async () => {
    await submitSearch('0-14-143951-3');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pride and Prejudice');
  });

  it('keeps an ISBN with a wrong checksum in the ISBN field', async () => {
    await submitSearch('9780141439519');

    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue('9780141439519');
  });

  it('keeps the typed title when nothing matches', async () => {
    await submitSearch('The Voyage Out');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('The Voyage Out');
  });
});
