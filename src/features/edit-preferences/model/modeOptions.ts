import { getModeIcon } from '@/entities/line';

/** Walking is always allowed, so it is not an option. */
export const MODE_OPTIONS = [
  { mode: 'transit', icon: getModeIcon('tram') },
  { mode: 'train', icon: getModeIcon('train') },
  { mode: 'bike', icon: getModeIcon('bike') },
  { mode: 'car', icon: getModeIcon('car') },
  { mode: 'taxi', icon: getModeIcon('taxi') },
  { mode: 'carpool', icon: getModeIcon('carpool') },
] as const;
