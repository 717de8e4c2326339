export { PaymentMethodListPage } from './ui/PaymentMethodListPage';
