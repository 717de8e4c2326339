import { getModeIcon } from '@/entities/line';
import type { Region } from '@/shared/api';

/** Walking is always allowed, so it is not an option. */
const MODE_OPTIONS = [
  { mode: 'transit', icon: getModeIcon('tram') },
  { mode: 'train', icon: getModeIcon('train') },
  { mode: 'bike', icon: getModeIcon('bike') },
  { mode: 'car', icon: getModeIcon('car') },
  { mode: 'taxi', icon: getModeIcon('taxi') },
  { mode: 'carpool', icon: getModeIcon('carpool') },
] as const;

export type ModeOption = (typeof MODE_OPTIONS)[number];

/** Omits the services that have no partner in the region. */
export function getModeOptions({ services }: Region): ModeOption[] {
  return MODE_OPTIONS.filter(
    ({ mode }) => mode === 'transit' || mode === 'train' || services.includes(mode),
  );
}
