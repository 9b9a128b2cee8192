import type { TourContext } from './tour';

export default async function visitSettings({
  page,
  t,
  openApp,
  pressControl,
  captureState,
}: TourContext) {
  await openApp('/settings', { billing: 'free' });
  await captureState('free');
  await pressControl(t('appearance.title'));
  await captureState('appearance');

  await openApp('/settings', { billing: 'trial' });
  await pressControl(t('privacy.title'));
  await captureState('privacy');
  await pressControl(t('common.back'));
  await captureState('trial');
  await pressControl(t('language.title'));
  await captureState('language');
  const isRightToLeft = (await page.locator('html').getAttribute('dir')) === 'rtl';
  await pressControl(isRightToLeft ? 'Deutsch' : 'العربية', 'radio');
  await captureState('direction-change');
}
