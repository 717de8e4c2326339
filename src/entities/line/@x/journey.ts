export { getLineFill, getModeColor, getModeIcon } from '../model/modes';
export { useLineLabel } from '../model/useLineLabel';
export { LineBadge } from '../ui/LineBadge';
