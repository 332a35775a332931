import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fish Ledger',
  slug: 'fish-ledger',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
