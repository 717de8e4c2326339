import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

// Native settings come from the development build, which is made from the repository root.
const { name, slug, version, scheme, icon, userInterfaceStyle } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  // Expo resolves this path from the working directory, which is the repository root.
  web: { favicon: icon },
  extra: { apiPort: process.env.PORT ?? '3000' },
};

export default config;
