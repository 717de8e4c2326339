export { WalletPage } from './ui/WalletPage';
