export { SessionPage } from './ui/SessionPage';
