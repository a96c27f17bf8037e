const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]+/;

/**
 * Gives the iOS share extension the app's name. expo-sharing displays its target name, and has no option for it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const plistPath = path.join(modConfig.modRequest.platformProjectRoot, 'expo-sharing-extension', 'Info.plist');
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replace(DISPLAY_NAME_PATTERN, modConfig.name));
      return modConfig;
    },
  ]);
};
