export { useLineLabel } from '../model/useLineLabel';
