export * from './session/clock.js';
export * from './session/context.js';
export * from './session/profile.js';
export * from './session/query-client.js';
export * from './session/send-once.js';
export * from './texts/create-i18n.js';
export * from './texts/error-text.js';
export * from './texts/formats.js';
