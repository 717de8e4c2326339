export { DEFAULT_PREFERENCES, setPreferences, usePreferencesStore } from './model/preferencesStore';
