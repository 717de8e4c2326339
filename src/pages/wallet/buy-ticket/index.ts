export { BuyTicketPage } from './ui/BuyTicketPage';
