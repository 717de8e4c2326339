export { TicketDetailPage } from './ui/TicketDetailPage';
