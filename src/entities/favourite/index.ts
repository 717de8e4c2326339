export { findFavourite } from './model/favouriteChange';
export { getSelectedLines } from './model/getSelectedLines';
export { createJourneyFavourite, createPlaceFavourite } from './model/newFavourites';
export { getShortcut, SHORTCUT_ICONS, SHORTCUTS, type Shortcut } from './model/shortcuts';
export { useChangeFavourite } from './model/useChangeFavourite';
export { useFavourites } from './model/useFavourites';
export { FavouriteRow } from './ui/FavouriteRow';
