export { FavouriteListPage } from './ui/FavouriteListPage';
