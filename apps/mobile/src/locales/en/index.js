export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as explore } from './explore.json';
export { default as profile } from './profile.json';
export { default as signIn } from './signIn.json';
