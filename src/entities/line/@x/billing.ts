export { getModeColor, getModeIcon } from '../model/modes';
