import Constants from 'expo-constants';

interface BuildConfig {
  apiUrl?: string;
  sentryDsn?: string;
}

/** The `extra` section of app.config.ts, which validates it at build time. */
export const buildConfig: BuildConfig = Constants.expoConfig?.extra ?? {};

export const APP_VERSION = Constants.expoConfig?.version ?? '';

export const DEEP_LINK_PREFIX = 'vialo://';
