const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LEGACY_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** All-files access: its own permission from Android 11, and the legacy ones up to Android 10. */
module.exports = function withStoragePermissions(config) {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.MANAGE_EXTERNAL_STORAGE',
  ]);
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        ({ $ }) => !LEGACY_PERMISSIONS.includes($['android:name']),
      ),
      ...LEGACY_PERMISSIONS.map((name) => ({
        $: {
          'android:name': name,
          'android:maxSdkVersion': '29',
          'tools:replace': 'android:maxSdkVersion',
        },
      })),
    ];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';
    return modConfig;
  });
};
