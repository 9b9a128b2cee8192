import { screen } from '@testing-library/react-native';

import { readJournal } from '@tests/bookContext';
import { fillField, pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';

async function openDiary() {
  const context = await renderBookDetail();
  jest.spyOn(context.location, 'getCurrentLocation');
  await pressControl('Log session');
  await fillField('To page', '70');
  return context;
}

describe('the diary', () => {
  it('stores the mood and text', async () => {
    const context = await openDiary();
    await pressControl('Moved', 'radio');
    await fillField('Diary entry', 'The letter');

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([{ mood: 'moved', text: 'The letter' }]);
  });

  it('clears the mood on a second press', async () => {
    await openDiary();
    await pressControl('Moved', 'radio');

    await pressControl('Moved', 'radio');

    expect(screen.getByRole('radio', { name: 'Moved' })).not.toBeChecked();
  });

  it('counts a surrogate pair as one character', async () => {
    await openDiary();

    await fillField('Diary entry', '𠮷野');

    expect(screen.getByText('2 / 1,000')).toBeOnTheScreen();
  });

  it('rejects 1,001 characters', async () => {
    await openDiary();
    await fillField('Diary entry', 'a'.repeat(1001));

    await pressControl('Save session');

    expect(await screen.findByText('This entry is too long. Please shorten it.')).toBeOnTheScreen();
  });
});

describe('"Use current location"', () => {
  it('does not request the location before it is pressed', async () => {
    const { location } = await openDiary();

    expect(location.getCurrentLocation).not.toHaveBeenCalled();
  });

  it('shows that it is locating', async () => {
    const { location } = await openDiary();
    jest.mocked(location.getCurrentLocation).mockReturnValue(new Promise(() => {}));

    await pressControl('Use current location');

    expect(await screen.findByRole('button', { name: 'Finding your location…' })).toBeBusy();
  });

  it('adds the coordinates to the journal', async () => {
    await openDiary();
    await pressControl('Use current location');

    await pressControl('Save session');
    await pressControl(/^Sessions/, 'tab');

    expect(await screen.findByText('Location: 51.53°, -0.128°')).toBeOnTheScreen();
  });

  it('stores no coordinates after they are removed', async () => {
    const context = await openDiary();
    await pressControl('Use current location');
    await pressControl('Remove location');

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([{ lat: null, lng: null }]);
  });

  it.each([
    ['denied', /isn’t allowed to use your location/],
    ['unavailable', /location isn’t available/],
    ['timeout', /took too long/],
  ] as const)('explains the outcome %s', async (outcome, expectedMessage) => {
    const { location } = await openDiary();
    location.control.setValue(outcome);

    await pressControl('Use current location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
