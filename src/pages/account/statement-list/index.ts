export { StatementListPage } from './ui/StatementListPage';
