export { CarpoolBookingPage } from './ui/CarpoolBookingPage';
