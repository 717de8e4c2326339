export { SharedJourneyPage } from './ui/SharedJourneyPage';
