export { FavouriteLocations } from './ui/FavouriteLocations';
export { FavouritesSection } from './ui/FavouritesSection';
