export { AppearancePage } from './ui/AppearancePage';
