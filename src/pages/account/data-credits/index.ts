export { DataCreditsPage } from './ui/DataCreditsPage';
