import type { TourContext } from './tour';

export default async function visitPaywall({
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  await openApp('/paywall', { billing: 'free' });
  await captureState('offer');
  await pressControl(t('paywall.restore'));
  await captureState('nothing-to-restore');
  await pressControl(t('paywall.subscribe'));
  await captureState('success');

  for (const purchase of ['pending', 'failed']) {
    await openApp('/paywall', { billing: 'lapsed', purchase });
    await pressControl(t('paywall.subscribe'));
    await captureState(purchase);
  }
  for (const billing of ['slow', 'failing', 'unavailable']) {
    await openApp('/paywall', { billing });
    await captureState(`store-${billing}`);
  }
}
