import type { TourContext } from './tour';

type SectionName = 'quotes' | 'sessions' | 'notes' | 'details';

async function openSection({ page, t, pressControl }: TourContext, section: SectionName) {
  await pressControl(t(`bookDetail.sections.${section}`), 'tab');
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor({ state: 'hidden' });
  await page
    .getByRole('tablist', { name: t('bookDetail.sectionsLabel') })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function visitReadingBook(context: TourContext) {
  const { t, openApp, pressControl, fillField, captureState } = context;
  await openApp('/book/to-the-lighthouse');
  await captureState('reading');

  await pressControl(t('bookDetail.moreActions'));
  await captureState('menu');
  await pressControl(t('common.delete'));
  await captureState('delete');
  await pressControl(t('common.cancel'));

  await pressControl(t('status.want'), 'radio');
  await captureState('clear-dates');
  await pressControl(t('common.cancel'));

  await pressControl(t('common.pageOfTotal', { page: 134, total: 209 }));
  await fillField(t('bookDetail.currentPage'), '220');
  await fillField(t('pageInput.pageCount'), '252');
  await captureState('page-sheet');
  await pressControl(t('common.save'));
  await captureState('progress-saved');

  for (const section of ['sessions', 'details', 'notes'] as const) {
    await openSection(context, section);
    await captureState(section);
  }
  await pressControl(t('bookDetail.editNotes'));
  await captureState('notes-sheet');
}

async function visitFinishedBook(context: TourContext) {
  const { page, t, openApp, pressControl, captureState } = context;
  await openApp('/book/jane-eyre');
  await captureState('finished');
  await pressControl(t('bookDetail.readAgain'));
  await captureState('read-again');
  await pressControl(t('bookDetail.reread.start'));

  await openSection(context, 'details');
  await captureState('past-reads');
  const pastReadsHeading = page.getByRole('heading', { name: t('bookDetail.pastReads.title') });
  await pastReadsHeading.locator('..').getByRole('button').first().click();
  await captureState('past-read-sheet');
  await pressControl(t('common.close'));

  await pressControl(t('status.finished'), 'radio');
  await page.getByRole('button', { name: t('bookDetail.pastReads.title') }).click();
  await pressControl(t('dateField.clear', { label: t('bookDetail.facts.finished') }));
  await captureState('dates-sheet');
  await pressControl(t('common.save'));
  await captureState('finished-undated');
}

export default async function visitBookDetail(context: TourContext) {
  const { t, openApp, pressControl, captureState } = context;
  await visitReadingBook(context);
  await visitFinishedBook(context);

  await openApp('/book/leaves-of-grass');
  await captureState('unread');
  await openSection(context, 'notes');
  await captureState('no-notes');

  await openApp('/book/the-yellow-wallpaper');
  await pressControl(t('status.reading'), 'radio');
  await pressControl(t('bookDetail.reread.continue'));
  await captureState('audiobook');
  await pressControl(t('sessions.log'));
  await captureState('audiobook-session');

  await openApp('/book/deleted');
  await captureState('not-found');
}
