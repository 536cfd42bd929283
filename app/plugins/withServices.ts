import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

// Of the service types, only `specialUse` may run for a whole shift.
const onDuty = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Receives residents’ calls for help while a caregiver is on duty',
      },
    },
  ],
};

// Notifee declares its service as a `shortService`, which Android ends after three minutes.
const inCall = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'microphone',
    'tools:replace': 'android:foregroundServiceType',
  },
};

const SERVICES = [onDuty, inCall];
const NAMES = SERVICES.map(({ $ }) => $['android:name']);

/** Declares Android's foreground services, and adds the icon that their notifications need. */
const withServices: ConfigPlugin = config => {
  const declared = withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => !NAMES.includes($['android:name'])) ?? [];
    application.service = [...others, ...SERVICES];
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    mod => {
      cpSync(
        join(__dirname, 'android/notification_icon.xml'),
        join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
      );
      return mod;
    },
  ]);
};

export default withServices;
