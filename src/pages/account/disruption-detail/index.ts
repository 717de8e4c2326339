export { DisruptionDetailPage } from './ui/DisruptionDetailPage';
