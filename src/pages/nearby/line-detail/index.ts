export { LineDetailPage } from './ui/LineDetailPage';
