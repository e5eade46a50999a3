const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function addInternetPermission(manifestPath) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
}

/** A debug build loads its bundle from Metro. Its manifest outranks the main one, which blocks INTERNET. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
