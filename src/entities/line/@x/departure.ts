export { useLineLabel } from '../model/useLineLabel';
export { LineBadge } from '../ui/LineBadge';
