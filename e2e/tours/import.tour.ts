import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';

import { captureRunningTask } from '../captureRunningTask';
import { pickFile } from '../preview';

import type { TourContext } from './tour';

const NEW_BOOK_COUNT = 412;
const SAMPLE_DUPLICATES = ['To the Lighthouse,Virginia Woolf', 'Middlemarch,George Eliot'];

const GOODREADS_CSV =
  generateGoodreadsCsv({ rowCount: NEW_BOOK_COUNT, seed: 1 }) +
  [...SAMPLE_DUPLICATES, ',Anonymous'].map((cells) => `,${cells}${','.repeat(21)}`).join('\n');

const RESAVED_CSV = `Title,Author,ISBN13,Date Read,Exclusive Shelf
Agnes Grey,Anne Brontë,9.78E+12,3/4/24,read
Cranford,Elizabeth Gaskell,9.78E+12,########,read
Pamela, or Virtue Rewarded,Samuel Richardson,,,read
Cranford,Elizabeth Gaskell,,,read`;

export default async function visitImport(context: TourContext) {
  const { page, t, openApp, pressControl, captureState } = context;

  function pickCsv(buttonName: string, text: string) {
    return pickFile(page, buttonName, {
      name: 'goodreads_library_export.csv',
      buffer: Buffer.from(text),
    });
  }

  async function captureWithText(stateName: string, text: string) {
    await page.getByText(text).first().waitFor();
    await captureState(stateName);
  }

  await openApp('/settings', { billing: 'active' });
  await pressControl(t('settings.importCsv'));
  await captureState('pick');
  await pickCsv(t('import.chooseFile'), 'Date,Amount\n2025-01-02,12.50');
  await captureWithText('refused', t('import.refusal.noTitleColumn'));

  await pickCsv(t('import.chooseAnotherFile'), ['Title,Author', ...SAMPLE_DUPLICATES].join('\n'));
  await captureWithText('nothing-new', t('import.alreadyInLibrary'));

  await captureRunningTask(context, 'reading', () =>
    pickCsv(t('import.chooseAnotherFile'), GOODREADS_CSV),
  );
  await captureWithText('preview', t('import.newShelves'));

  await captureRunningTask(context, 'importing', () =>
    pressControl(t('import.importBooks', { count: NEW_BOOK_COUNT })),
  );
  await captureWithText('summary', t('import.addedCaption', { count: NEW_BOOK_COUNT }));

  await pressControl(t('common.done'));
  await pressControl(t('settings.importCsv'));
  await pickCsv(t('import.chooseFile'), RESAVED_CSV);
  await captureWithText('date-question', t('import.dateOrder.dmy'));
  await page.getByRole('radio', { name: t('import.dateOrder.dmy') }).click();
  await pressControl(t('import.importBooks', { count: 2 }));
  await captureWithText('summary-unreadable', t('import.addedCaption', { count: 2 }));

  await openApp('/settings', { scenario: 'empty', billing: 'free' });
  await pressControl(t('settings.importCsv'));
  await pickCsv(t('import.chooseFile'), GOODREADS_CSV);
  await captureWithText('over-limit', t('import.importAllWithPro'));
}
