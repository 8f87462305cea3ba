const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RECEIVER_NAME = 'app.filespot.fileaccess.BootReceiver';
const ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
];

/** Declares the receiver that restores the ongoing notification and starts the boot sync. */
module.exports = function withBootReceiver(config) {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER_NAME),
      {
        $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
        'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
      },
    ];
    return modConfig;
  });
};
