import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@tests/renderApp';
import { createTestServices } from '@tests/testContext';

async function openPaywall(billingState, purchaseOutcome = 'purchased') {
  const services = createTestServices();
  services.billing.control.setValue(billingState);
  services.billing.purchaseControl.setValue(purchaseOutcome);
  await renderApp(services, 'paywall');
  return services;
}

function findSuccessHeading() {
  return screen.findByRole('heading', { name: 'Welcome to Deckle Pro' });
}

describe('Paywall', () => {
  it('shows the price and period of the store', async () => {
    await openPaywall('free');

    expect(await screen.findByText('$19.99 a year')).toBeOnTheScreen();
  });

  it('shows the trial to an eligible reader', async () => {
    await openPaywall('free');

    expect(await screen.findByText(/3 days/)).toBeOnTheScreen();
  });

  it('hides the trial from a lapsed reader', async () => {
    await openPaywall('lapsed');
    await screen.findByRole('button', { name: 'Subscribe' });

    expect(screen.queryByText(/3 days/)).toBeNull();
  });

  it('shows a loading state while the store does not answer', async () => {
    await openPaywall('slow');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['failing', /Couldn’t reach the store/],
    ['unavailable', /isn’t sold on this device/],
  ])('explains a store that is %s', async (billingState, expectedMessage) => {
    await openPaywall(billingState);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['failed', /didn’t complete the purchase/],
    ['pending', /waiting for approval/],
  ])('stays open with a message after a %s purchase', async (purchaseOutcome, expectedMessage) => {
    await openPaywall('free', purchaseOutcome);

    await pressControl('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no message after a cancelled purchase', async () => {
    await openPaywall('free', 'cancelled');

    await pressControl('Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts one purchase for a double tap', async () => {
    const { billing } = await openPaywall('free');
    const purchaseSpy = jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressControl('Subscribe');
    await pressControl('Subscribe');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('unlocks when the store approves a pending purchase', async () => {
    const { billing } = await openPaywall('free', 'pending');
    await pressControl('Subscribe');

    await act(async () => billing.control.setValue('active'));

    expect(await findSuccessHeading()).toBeOnTheScreen();
  });

  it('unlocks after a restore', async () => {
    await openPaywall('restorable');

    await pressControl('Restore');

    expect(await findSuccessHeading()).toBeOnTheScreen();
  });

  it('shows no message after a cancelled restore', async () => {
    const { billing } = await openPaywall('free');
    jest.spyOn(billing, 'restore').mockResolvedValue('cancelled');

    await pressControl('Restore');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says that the store is unreachable for an offline restore', async () => {
    const { connectivity } = await openPaywall('free');
    connectivity.control.setValue('offline');

    await pressControl('Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t reach the store/);
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall('free');

    await pressControl('Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No active subscription/);
  });
});
