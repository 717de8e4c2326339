export { getLineFill, getModeIcon } from '../model/modes';
export { useLineLabel } from '../model/useLineLabel';
export { LineBadge } from '../ui/LineBadge';
export { getBadgeStyle, getLineStroke } from '../model/lineContrast';
