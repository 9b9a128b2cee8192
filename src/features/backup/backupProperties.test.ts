import * as fc from 'fast-check';

import { getCoverUri } from '@/services/coverFiles';
import { generateLibrary } from '@dev/scenarios/generateLibrary';
import {
  buildArchive,
  buildLibrary,
  createArchive,
  createContextWithCovers,
  dumpLibrary,
  editJsonEntry,
  restoreArchive,
  validateArchive,
} from '@tests/backup/backupHelpers';
import { createTestContext, TEST_NOW, type TestContext } from '@tests/testContext';

import { InvalidArchiveError } from './archive/archiveFormat';
import { TABLE_RULES } from './archive/tableRules';

const SEED = 20260615;

async function restoreCopy(source: TestContext) {
  const target = await createContextWithCovers(buildLibrary('Replaced'));
  await restoreArchive(target, await createArchive(source));
  return target;
}

/** Returns false for a refusal. Any other error fails the test. */
async function attemptRestore(target: TestContext, archive: Uint8Array) {
  try {
    await restoreArchive(target, archive);
    return true;
  } catch (error) {
    if (error instanceof InvalidArchiveError) return false;
    throw error;
  }
}

describe('backup then restore', () => {
  it('preserves every row and cover of a generated library', async () => {
    const coversArbitrary = fc.array(fc.uint8Array({ maxLength: 300, size: 'max' }));

    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(60), coversArbitrary, async (seed, extraCount, covers) => {
        const library = generateLibrary({
          bookCount: covers.length + extraCount,
          seed,
          now: TEST_NOW,
        });
        covers.forEach((_, index) => (library.books[index].coverPath = `${index}.jpg`));
        const source = await createTestContext(library);
        for (const [index, bytes] of covers.entries()) {
          await source.files.writeBytes(getCoverUri(source.files, `${index}.jpg`), bytes);
        }

        expect(await dumpLibrary(await restoreCopy(source))).toEqual(await dumpLibrary(source));
      }),
      { seed: SEED, numRuns: 8 },
    );
  });

  it('preserves any Unicode text and any coordinate', async () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
    );
    const latArbitrary = fc.double({ min: -90, max: 90, noNaN: true });

    await fc.assert(
      fc.asyncProperty(textArbitrary, latArbitrary, async (text, lat) => {
        const library = buildLibrary('Emma');
        Object.assign(library.books[0], { title: `T${text}`, authors: [text], notes: text });
        Object.assign(library.shelves[0], { name: `S${text}` });
        Object.assign(library.quotes[0], { text: `Q${text}`, comment: text });
        Object.assign(library.diaryEntries[0], { text, placeName: text, lat });
        const source = await createContextWithCovers(library);

        expect(await dumpLibrary(await restoreCopy(source))).toEqual(await dumpLibrary(source));
      }),
      { seed: SEED, numRuns: 20, examples: [['a\0"\\\r\n\ufeffPK\x03\x04', 51.529912345678901]] },
    );
  });
});

describe('restoring invalid input', () => {
  it('refuses arbitrary bytes as foreign', async () => {
    const context = await createTestContext();

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 500, size: 'max' }), async (bytes) => {
        await expect(validateArchive(context, bytes)).rejects.toMatchObject({ reason: 'foreign' });
      }),
      { seed: SEED },
    );
  });

  it('refuses any prefix that includes the first entry name as truncated', async () => {
    const context = await createTestContext();
    const archive = await buildArchive('Emma');

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 48, max: archive.length - 1 }), async (length) => {
        const validation = validateArchive(context, archive.slice(0, length));
        await expect(validation).rejects.toMatchObject({ reason: 'truncated' });
      }),
      { seed: SEED },
    );
  });

  it('refuses a mutated byte or restores the identical library', async () => {
    const context = await createContextWithCovers(buildLibrary('Emma'));
    const expectedLibrary = await dumpLibrary(context);
    const archive = await createArchive(context);
    const offsetArbitrary = fc.noBias(fc.nat(archive.length - 1));

    await fc.assert(
      fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
        const mutatedArchive = archive.slice();
        mutatedArchive[offset] = byte;

        await attemptRestore(context, mutatedArchive);

        expect(await dumpLibrary(context)).toEqual(expectedLibrary);
      }),
      { seed: SEED, numRuns: 60 },
    );
  });

  it('refuses any column value that the database would reject', async () => {
    const context = await createTestContext();
    const archive = await buildArchive('Emma');
    const columns = Object.entries(TABLE_RULES).flatMap(([table, rules]) =>
      Object.keys(rules.columns).map((column) => ({ table, column })),
    );
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(null, '', '\0', -1, 0, 0.5, 1e300),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...columns),
        valueArbitrary,
        async ({ table, column }, value) => {
          const editedArchive = editJsonEntry(archive, `tables/${table}/1.json`, ([row]) => [
            { ...row, [column]: value },
          ]);

          await expect(attemptRestore(context, editedArchive)).resolves.toEqual(
            expect.any(Boolean),
          );
        },
      ),
      { seed: SEED, numRuns: 60 },
    );
  });
});
