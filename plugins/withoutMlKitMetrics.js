const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const METRICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function removeMetricsService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== METRICS_SERVICE,
  );
  application.service = [
    ...otherServices,
    { $: { 'android:name': METRICS_SERVICE, 'tools:node': 'remove' } },
  ];
  return config;
}

function disableDocumentScanner(config) {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  );
  return config;
}

/** Removes the service through which ML Kit, expo-camera's Android scanner, sends usage metrics. */
module.exports = function withoutMlKitMetrics(config) {
  return withGradleProperties(
    withAndroidManifest(config, removeMetricsService),
    disableDocumentScanner,
  );
};
