import type { FavouriteKey } from './favouriteChange';

/** The `refId` values of the two places that have their own button on Plan. */
export const SHORTCUTS = ['home', 'work'] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

export const SHORTCUT_ICONS = { home: 'home', work: 'briefcase' } as const;

export function getShortcut({ kind, refId }: FavouriteKey): Shortcut | undefined {
  return SHORTCUTS.find((shortcut) => kind === 'place' && shortcut === refId);
}
