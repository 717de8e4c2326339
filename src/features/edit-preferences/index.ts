export { PreferencesChip } from './ui/PreferencesChip';
export { PreferencesSheet } from './ui/PreferencesSheet';
