import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { emitAppState, renderApp, restartApp } from '@tests/renderApp';
import { createTestServices, TEST_NOW } from '@tests/testContext';

/** The trial's 3 days plus 3 days of grace. */
const GRACE_DEADLINE = addDays(TEST_NOW, 6);

async function launchWithTrial() {
  const services = createTestServices();
  services.billing.control.setValue('trial');
  await renderApp(services, 'settings');
  await screen.findByText('Free trial');
  return services;
}

function setBillingState({ billing }, state) {
  return act(async () => billing.control.setValue(state));
}

function isExportLocked() {
  return screen
    .getByRole('button', { name: /^Export CSV/ })
    .props.accessibilityLabel.endsWith('Pro');
}

describe('cached entitlement', () => {
  it.each(['slow', 'failing'])(
    'keeps Pro until the deadline when the store is %s',
    async (billingState) => {
      const services = await launchWithTrial();
      await setBillingState(services, billingState);
      services.clock.setNow(addMinutes(GRACE_DEADLINE, -1));

      await restartApp(services, 'settings');

      expect(isExportLocked()).toBe(false);
    },
  );

  it('locks on foreground after the deadline', async () => {
    const services = await launchWithTrial();
    await setBillingState(services, 'failing');
    services.clock.setNow(addMinutes(GRACE_DEADLINE, 1));

    await emitAppState('active');

    expect(isExportLocked()).toBe(true);
  });

  it('locks when the store reports a lapse', async () => {
    const services = await launchWithTrial();

    await setBillingState(services, 'lapsed');

    expect(isExportLocked()).toBe(true);
  });

  it('ignores a lapse that is reported offline', async () => {
    const services = await launchWithTrial();
    services.connectivity.control.setValue('offline');

    await setBillingState(services, 'lapsed');

    expect(isExportLocked()).toBe(false);
  });

  it('refreshes on foreground', async () => {
    const services = await launchWithTrial();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockResolvedValue({ isPro: false, expiresAt: null, inTrial: false });

    await emitAppState('active');

    expect(isExportLocked()).toBe(true);
  });
});
