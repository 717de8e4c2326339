export { JourneyDetailPage } from './ui/JourneyDetailPage';
