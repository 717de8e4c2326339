import type { Favourite } from '@/shared/api';
import { i18n, LANGUAGES, type Language } from '@/shared/i18n';

import type { FavouriteKey } from './favouriteChange';

/** The `refId` values of the two places that have their own button on Plan. */
export const SHORTCUTS = ['home', 'work'] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

export const SHORTCUT_ICONS = { home: 'home', work: 'briefcase' } as const;

export function getShortcut({ kind, refId }: FavouriteKey): Shortcut | undefined {
  return SHORTCUTS.find((shortcut) => kind === 'place' && shortcut === refId);
}

/** Home and Work follow the app's language until the user renames them. */
export function translateShortcutLabel(favourite: Favourite, language: Language): Favourite {
  const shortcut = getShortcut(favourite);
  if (!shortcut) return favourite;
  const getDefaultLabel = (lng: Language): string =>
    i18n.t(`account:favourites.shortcut.${shortcut}`, { lng });
  const hasDefaultLabel = LANGUAGES.map(getDefaultLabel).includes(favourite.label);
  return hasDefaultLabel ? { ...favourite, label: getDefaultLabel(language) } : favourite;
}
