const { withGradleProperties, withInfoPlist, withPlugins } = require('expo/config-plugins');

// Android's default is 6 MB. A year of an accountant's receipts takes about 40 MB.
const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== DATABASE_SIZE.key);
    return { ...modConfig, modResults: [...otherProperties, DATABASE_SIZE] };
  });
}

// iOS backs up the archive. A restored phone also needs its index, which is in AsyncStorage.
function withBackup(config) {
  return withInfoPlist(config, (modConfig) => ({
    ...modConfig,
    modResults: { ...modConfig.modResults, RCTAsyncStorageExcludeFromBackup: false },
  }));
}

module.exports = function withAsyncStorage(config) {
  return withPlugins(config, [withDatabaseSize, withBackup]);
};
