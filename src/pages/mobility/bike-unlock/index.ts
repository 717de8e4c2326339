export { BikeUnlockPage } from './ui/BikeUnlockPage';
