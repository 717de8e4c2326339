export { DiscardGuard } from './ui/DiscardGuard';
