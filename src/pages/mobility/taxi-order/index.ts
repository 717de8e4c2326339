export { TaxiOrderPage } from './ui/TaxiOrderPage';
