export { getLineFill, getModeColor, getModeIcon } from '../model/modes';
export { ModeCircle } from '../ui/ModeCircle';
