import { expect } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';

import type { TourContext } from './tour';

async function visitTimer({
  page,
  t,
  openApp,
  pressControl,
  fillField,
  captureState,
}: TourContext) {
  await openApp('/book/to-the-lighthouse', { location: 'located' });
  await pressControl(t('sessions.log'));
  await captureState('timer-idle');

  await pressControl(t('sessions.timer.start'));
  await page.clock.setSystemTime(addSeconds(new Date(), 32 * 60 + 8));
  await pressControl(t('common.close'));
  await pressControl(t('common.back'));
  await captureState('timer-bar');

  await pressControl(t('sessions.timer.openForBook', { title: 'To the Lighthouse' }));
  await fillField(t('sessions.endPage'), '158');
  await pressControl(t('mood.moved'), 'radio');
  await fillField(t('diary.place'), 'The window seat');
  await fillField(t('diary.text'), 'Rain all afternoon. Ten years pass in twenty pages.');
  await captureState('timer-running');

  await pressControl(t('diary.useLocation'));
  await pressControl(t('sessions.timer.stop'));
  await captureState('timer-stopped');

  await pressControl(t('sessions.timer.resume'));
  await page.clock.setSystemTime(addHours(new Date(), 30));
  await pressControl(t('sessions.save'));
  await captureState('timer-too-long');
  await pressControl(t('common.close'));
  await pressControl(t('discardChanges.discard'));

  await pressControl(t('tabs.Search'), 'tab');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Rome feared');
  await page.getByRole('button', { name: /Rome/ }).click();
  await page.getByRole('button', { name: t('sessions.log') }).waitFor();
  await expect(page.getByRole('button', { name: /Rome/ })).toBeInViewport();
  await captureState('focused-entry');
  await pressControl(t('sessions.log'));
  await captureState('other-timer');
}

async function visitManualEntry({
  page,
  t,
  openApp,
  pressControl,
  fillField,
  captureState,
}: TourContext) {
  await openApp('/book/to-the-lighthouse', { location: 'denied' });
  await pressControl(t('sessions.log'));
  await pressControl(t('sessions.modes.manual'), 'radio');
  await pressControl(t('diary.useLocation'));
  await captureState('location-denied');

  await fillField(t('sessions.endPage'), '230');
  await pressControl(t('sessions.save'));
  await captureState('beyond-page-count');
  await fillField(t('pageInput.pageCount'), '230');
  await pressControl(t('sessions.save'));
  await captureState('finish-prompt');
  await pressControl(t('finishPrompt.cancel'));

  await pressControl(t('bookDetail.sections.sessions'), 'tab');
  await page.mouse.wheel(0, 400);
  const pageRange = t('sessions.pageRange', { startPage: 134, endPage: 230 });
  await page.getByRole('button', { name: pageRange }).click();
  await captureState('edit');
  await pressControl(t('sessions.delete'));
  await captureState('delete');
}

export default async function visitSessions(context: TourContext) {
  await visitManualEntry(context);
  await visitTimer(context);
}
