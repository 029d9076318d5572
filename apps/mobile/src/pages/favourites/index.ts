export { FavouriteHeart } from './components/FavouriteHeart';
export { FavouritePlaces } from './view/FavouritePlaces';
