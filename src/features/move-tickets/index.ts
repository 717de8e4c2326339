export { MoveTicketsCard } from './ui/MoveTicketsCard';
