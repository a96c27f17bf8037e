const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const MAX_DATABASE_MEGABYTES = 1024;

/**
 * Raises the limit of AsyncStorage's Android database from its default of 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSizeLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(MAX_DATABASE_MEGABYTES) },
    ];
    return modConfig;
  });
};
