import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// Of the service types, only `specialUse` may run for a whole shift.
const service = {
  $: {
    'android:name': SERVICE,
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

/** Declares Android's foreground service, and adds the icon that its notification needs. */
const withOnDutyService: ConfigPlugin = config => {
  const declared = withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    application.service = [...others, service];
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

export default withOnDutyService;
