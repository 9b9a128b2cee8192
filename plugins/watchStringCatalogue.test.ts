import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readCatalogues } from './readCatalogues';
import { buildWatchStringCatalogue } from './watchStringCatalogue';

const VIEWS_DIRECTORY = path.join(__dirname, '../targets/watch/Views');
/** A string literal with a dot in it, other than the name of an SF Symbol. */
const KEY_LITERAL = /(?<!system(?:Name|Image): )"(\w+\.\w+[^"]*)"/g;
const INTERPOLATION = /\\\(.+?\)/g;

const { en } = readCatalogues();

function readSwiftKeys() {
  const source = readdirSync(VIEWS_DIRECTORY)
    .map((fileName) => readFileSync(path.join(VIEWS_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  return [...source.matchAll(KEY_LITERAL)].map(([, key]) => key.replace(INTERPOLATION, '%lld'));
}

/** Returns the strings of English and of a language `xx` with `texts` in `sectionName`. */
function buildStrings(sectionName: string, texts: Record<string, string | undefined>) {
  const xx = { ...en, [sectionName]: { ...en[sectionName], ...texts } };
  return buildWatchStringCatalogue({ en, xx }).strings;
}

describe('buildWatchStringCatalogue', () => {
  it('has exactly the keys that the Swift views use', () => {
    const { strings } = buildWatchStringCatalogue(readCatalogues());

    expect(new Set(Object.keys(strings))).toEqual(new Set(readSwiftKeys()));
  });

  it('keeps the argument positions when a translation reorders placeholders', () => {
    const strings = buildStrings('common', { pageOfTotal: '{{total, number}}: {{page, number}}' });

    const { stringUnit } = strings['common.pageOfTotal %lld %lld'].localizations.xx;
    expect(stringUnit.value).toBe('%2$lld: %1$lld');
  });

  it('includes a plural category that English lacks', () => {
    const strings = buildStrings('watch', { pendingCount_few: '{{count, number}} sesje' });

    const { plural } = strings['watch.pendingCount %lld'].localizations.xx.variations;
    expect(plural.few.stringUnit.value).toBe('%1$lld sesje');
  });

  it('throws if a language lacks a key', () => {
    expect(() => buildStrings('watch', { start: undefined })).toThrow(
      'Catalogue "xx" has no key "watch.start"',
    );
  });
});
