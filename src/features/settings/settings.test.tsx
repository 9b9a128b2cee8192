import { screen } from '@testing-library/react-native';

import { createI18n } from '@/i18n/createI18n';
import { buildBooks } from '@tests/builders';
import { pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, createTestServices } from '@tests/testContext';

describe('Settings', () => {
  it('summarises the library', async () => {
    await renderApp(await createTestContext({ books: buildBooks(2) }), 'settings');

    expect(await screen.findByText('2 books, 0 quotes, 0 sessions')).toBeOnTheScreen();
  });

  it('keeps the chosen theme across a restart', async () => {
    const services = createTestServices();
    await renderApp(services, 'settings');
    await pressControl(/^Appearance/);
    await pressControl('Meadow', 'radio');

    await restartApp(services, 'paywall');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toHaveStyle({
      backgroundColor: 'rgba(79, 112, 87, 1)',
      borderRadius: 16,
    });
  });

  it('reloads right to left after the reader chooses Arabic and accepts', async () => {
    const services = createTestServices();
    await renderApp(services, 'settings');
    await pressControl(/^Language/);

    await pressControl('العربية', 'radio');
    await pressControl(createI18n('ar').t('language.restartNow'));

    expect(services.locale.isRightToLeft()).toBe(true);
  });

  it.each(['openlibrary.org', 'covers.openlibrary.org · archive.org', 'apple.com'])(
    'names %s in the privacy statement',
    async (hosts) => {
      await renderApp(createTestServices(), 'settings');

      await pressControl('Privacy statement');

      expect(await screen.findByText(hosts)).toBeOnTheScreen();
    },
  );

  it('restores a purchase', async () => {
    const services = createTestServices();
    services.billing.control.setValue('restorable');
    await renderApp(services, 'settings');

    await pressControl('Restore purchases');

    expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
  });

  it('says why the subscription cannot be managed without a store', async () => {
    const services = createTestServices();
    services.billing.control.setValue('unavailable');
    await renderApp(services, 'settings');

    await pressControl('Manage subscription');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t sold on this device/);
  });
});
