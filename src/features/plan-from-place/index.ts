export { PlanFromButton, PlanToButton } from './ui/PlanButtons';
