export { PlanPage } from './ui/PlanPage';
