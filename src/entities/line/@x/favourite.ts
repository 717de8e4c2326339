export { getModeIcon } from '../model/modes';
export { LineBadge } from '../ui/LineBadge';
