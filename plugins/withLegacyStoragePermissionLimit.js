const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier, where expo-image-picker requires it to open the camera.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLegacyStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $: attributes }) => attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return modConfig;
  });
};
