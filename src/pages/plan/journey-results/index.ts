export { JourneyResultsPage } from './ui/JourneyResultsPage';
