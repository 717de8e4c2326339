export { usePlanActions } from './model/usePlanActions';
