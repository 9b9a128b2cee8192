const { ANDROID_WIDGETS, WIDGET_DEFINITIONS } = require('./widgetDefinitions');

function buildIosStrings({ permissions, widgets }, englishCatalogue) {
  // WidgetKit looks a gallery string up by its English text.
  const galleryEntries = WIDGET_DEFINITIONS.flatMap(({ textKey }) => [
    [englishCatalogue.widgets[textKey].name, widgets[textKey].name],
    [englishCatalogue.widgets[textKey].description, widgets[textKey].description],
  ]);
  return {
    NSCameraUsageDescription: permissions.camera,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSPhotoLibraryUsageDescription: permissions.photos,
    'Localizable.strings': Object.fromEntries(galleryEntries),
  };
}

function buildAndroidStrings({ widgets }) {
  return Object.fromEntries(
    ANDROID_WIDGETS.flatMap(({ resourcePrefix, textKey }) => [
      [`${resourcePrefix}_display_name`, widgets[textKey].name],
      [`${resourcePrefix}_description`, widgets[textKey].description],
    ]),
  );
}

/** Returns `expo.locales`: the permission prompts and widget gallery text of `catalogues`. */
function buildNativeLocales(catalogues) {
  return Object.fromEntries(
    Object.entries(catalogues).map(([language, catalogue]) => [
      language,
      { ios: buildIosStrings(catalogue, catalogues.en), android: buildAndroidStrings(catalogue) },
    ]),
  );
}

module.exports = { buildNativeLocales };
