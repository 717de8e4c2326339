export { StopDetailPage } from './ui/StopDetailPage';
