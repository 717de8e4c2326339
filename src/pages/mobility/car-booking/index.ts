export { CarBookingPage } from './ui/CarBookingPage';
