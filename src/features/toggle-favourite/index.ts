export { FavouriteStar } from './ui/FavouriteStar';
