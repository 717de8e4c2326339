export { ReceiptPage } from './ui/ReceiptPage';
