export { StatementDetailPage } from './ui/StatementDetailPage';
