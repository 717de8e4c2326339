export { useLegAction, type LegAction } from './model/useLegAction';
export { LegActionButton } from './ui/LegActionButton';
