/** A phone holds all of the code already, and only puts off running it. */
export const loadMaps = async () => require('./maps');
