export { ValidationPage } from './ui/ValidationPage';
