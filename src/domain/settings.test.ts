import { DEFAULT_SETTINGS, parseSettings } from './settings';

describe('parseSettings', () => {
  it('replaces only the invalid setting with its default', () => {
    expect(parseSettings({ theme: 'neon', librarySort: 'title' })).toMatchObject({
      theme: 'system',
      librarySort: 'title',
    });
  });

  it.each([undefined, null, 'text', 7, { isPro: true }])(
    'returns the defaults for %j',
    (storedValue) => {
      expect(parseSettings(storedValue)).toEqual(DEFAULT_SETTINGS);
    },
  );
});
