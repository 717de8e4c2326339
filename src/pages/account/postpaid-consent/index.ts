export { PostpaidConsentPage } from './ui/PostpaidConsentPage';
