export { BikeCheckoutPage } from './ui/BikeCheckoutPage';
export { BikeUnlockPage } from './ui/BikeUnlockPage';
