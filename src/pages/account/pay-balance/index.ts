export { PayBalancePage } from './ui/PayBalancePage';
