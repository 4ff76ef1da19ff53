// Makes Android's camera optional and keeps Google's ML Kit, which reports usage, out of it.
// The Gradle switch works only because package.json has expo-camera built from source.
const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** It would make Play services download a scanner when the app is installed. */
const SCANNER_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';
/** The CAMERA permission implies these, which would hide the app from tablets that lack them. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

function setChild(parent, tag, name, attributes) {
  const others = (parent[tag] ?? []).filter((child) => child.$['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
}

function editManifest(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  setChild(application, 'meta-data', SCANNER_DOWNLOAD, { 'tools:node': 'remove' });
  for (const feature of CAMERA_FEATURES) {
    setChild(mod.modResults.manifest, 'uses-feature', feature, { 'android:required': 'false' });
  }
  return mod;
}

function editProperties(mod) {
  mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    mod.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  );
  return mod;
}

module.exports = (config) =>
  withGradleProperties(withAndroidManifest(config, editManifest), editProperties);
