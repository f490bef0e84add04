export { PlaceMap } from './PlaceMap';
export { SearchMap } from './SearchMap';
