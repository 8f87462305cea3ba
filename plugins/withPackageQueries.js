const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function createIntentQuery(action, data) {
  return { action: [{ $: { 'android:name': action } }], data: [{ $: data }] };
}

/** From Android 11, an app sees only the packages that it declares: viewers and terminals here. */
module.exports = function withPackageQueries(config) {
  config = AndroidConfig.Permissions.withPermissions(config, ['com.termux.permission.RUN_COMMAND']);
  return withAndroidManifest(config, (modConfig) => {
    // Replaces the template's query for web browsers, which the app never opens.
    modConfig.modResults.manifest.queries = [
      {
        package: [{ $: { 'android:name': 'com.termux' } }],
        intent: [
          createIntentQuery('android.intent.action.VIEW', {
            'android:scheme': 'content',
            'android:mimeType': '*/*',
          }),
          createIntentQuery('android.intent.action.SEND', { 'android:mimeType': '*/*' }),
        ],
      },
    ];
    return modConfig;
  });
};
