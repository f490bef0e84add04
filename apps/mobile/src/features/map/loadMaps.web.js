export const loadMaps = async () => import('./maps');
