import { buildNativeLocales } from './nativeLocales';
import { readCatalogues } from './readCatalogues';

const { en } = readCatalogues();

function buildGermanLocale({ permissions = {}, widgets = {} }) {
  const de = {
    permissions: { ...en.permissions, ...permissions },
    widgets: { ...en.widgets, ...widgets },
  };
  return buildNativeLocales({ en, de }).de;
}

describe('buildNativeLocales', () => {
  it('translates an iOS permission prompt', () => {
    const locale = buildGermanLocale({ permissions: { camera: 'Zum Scannen.' } });

    expect(locale.ios.NSCameraUsageDescription).toBe('Zum Scannen.');
  });

  it('keys an iOS gallery name by its English text', () => {
    const locale = buildGermanLocale({ widgets: { goal: { name: 'Leseziel' } } });

    expect(locale.ios['Localizable.strings']['Reading goal']).toBe('Leseziel');
  });

  it('keys an Android gallery name by its resource name', () => {
    const locale = buildGermanLocale({ widgets: { goal: { name: 'Leseziel' } } });

    expect(locale.android.small_goal_display_name).toBe('Leseziel');
  });
});
