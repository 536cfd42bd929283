import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const SOURCE_SETS = { main: 'network_release.xml', debug: 'network_debug.xml' };

/** Android ignores a certificate authority that the phone's owner installed, unless told not to. */
const withPrivateCertificates: ConfigPlugin = config => {
  const declared = withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security';
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    mod => {
      for (const [name, file] of Object.entries(SOURCE_SETS)) {
        cpSync(
          join(__dirname, 'android', file),
          join(mod.modRequest.platformProjectRoot, `app/src/${name}/res/xml/network_security.xml`),
        );
      }
      return mod;
    },
  ]);
};

export default withPrivateCertificates;
