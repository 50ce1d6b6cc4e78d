// Fits the generated iOS and Android projects to a self-hosted server, local notifications and a whole offline copy.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

/** An Android release refuses plain http. It is allowed only in a build made for such a server. */
function withCleartextForPlainServer(config) {
  return withAndroidManifest(config, (mod) => {
    const plain = /^http:/i.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = String(plain);
    return mod;
  });
}

/** expo-notifications asks for Apple's push service, which the app does not use and a free account cannot sign for. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** AsyncStorage on Android refuses to grow past 6 MB, which a large catalog does. */
function withRoomForTheCatalog(config) {
  return withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = [...mod.modResults.filter((item) => item.key !== key), { type: 'property', key, value: '200' }];
    return mod;
  });
}

// Plugins' changes run last to first, so this one stands first in app.json.
module.exports = (config) => withoutRemotePush(withCleartextForPlainServer(withRoomForTheCatalog(config)));
