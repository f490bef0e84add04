export * from './amenities.js';
export * from './css-variables.js';
export * from './illustrations/index.js';
export * from './logo.js';
export * from './scenes/index.js';
export * from './tokens.js';
export * from './umbrellas.js';
