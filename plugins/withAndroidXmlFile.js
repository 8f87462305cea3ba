const { withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

/** Writes `xml` to `relativePath` below `android/app/src`. */
module.exports = function withAndroidXmlFile(config, relativePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({ path: path.join(sourceDirectory, relativePath), xml });
      return modConfig;
    },
  ]);
};
