import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { buildPastRead } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';

import { deletePastRead, updatePastRead } from './pastReadRepository';

const PAST_READ = buildPastRead({ bookId: BOOK_ID });

it('updates a past read atomically', async () => {
  const context = await createBookContext({}, { pastReads: [PAST_READ] });

  await expectAtomicWrite(context, () =>
    updatePastRead(context, { ...PAST_READ, finishedAt: '2024-03-20' }),
  );
});

it('deletes a past read atomically', async () => {
  const context = await createBookContext({}, { pastReads: [PAST_READ] });

  await expectAtomicWrite(context, () => deletePastRead(context, PAST_READ.id));
});
