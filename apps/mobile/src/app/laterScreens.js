// A phone holds all of the code already. A browser fetches these screens when they are opened.
export { FavouritesScreen } from '../features/favourites/FavouritesScreen';
export * from './staffScreens';
