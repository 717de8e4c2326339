export { getLineStroke } from './model/lineContrast';
export { getModeColor, getModeIcon } from './model/modes';
export { useLineLabel } from './model/useLineLabel';
export { LineBadge } from './ui/LineBadge';
export { LineBadgeList } from './ui/LineBadgeList';
export { ModeCircle } from './ui/ModeCircle';
