export { APP_VERSION, buildConfig, DEEP_LINK_PREFIX } from './buildConfig';
export { useSettingsStore } from './settingsStore';
export type { Settings } from './settingsStore';
