const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;

/** The main manifest blocks INTERNET. Development builds need it to reach Metro, and their manifests outrank it. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest = await Manifest.readAndroidManifestAsync(file);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);
