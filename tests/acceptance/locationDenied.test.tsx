import { screen } from '@testing-library/react-native';

import { readJournal } from '../bookContext';
import { fillField, pressControl } from '../renderApp';
import { renderBookDetail } from '../renderBookDetail';

it('saves a typed place without coordinates when the location permission is denied', async () => {
  const context = await renderBookDetail();
  context.location.control.setValue('denied');
  await pressControl('Log session');
  await fillField('To page', '60');
  await pressControl('Use current location');

  await fillField('Place', 'The window seat');
  await pressControl('Save session');

  await screen.findByText('Session saved');
  expect(await readJournal(context)).toMatchObject([
    { placeName: 'The window seat', lat: null, lng: null },
  ]);
});
