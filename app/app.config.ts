import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Caregiver Alerts',
  slug: 'caregiver-alerts',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
