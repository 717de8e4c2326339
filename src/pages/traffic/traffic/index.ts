export { TrafficPage } from './ui/TrafficPage';
