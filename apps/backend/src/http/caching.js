export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';
