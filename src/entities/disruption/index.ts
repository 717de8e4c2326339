export { overlapsPeriod, type DisruptionTarget } from './model/selectDisruptions';
export { useDisruptions, useTargetDisruptions } from './model/useDisruptions';
export { DisruptionNotices } from './ui/DisruptionNotices';
export { DisruptionRow } from './ui/DisruptionRow';
export { SeverityBadge } from './ui/SeverityBadge';
