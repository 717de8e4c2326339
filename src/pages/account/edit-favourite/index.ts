export { EditFavouritePage } from './ui/EditFavouritePage';
