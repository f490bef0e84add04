import { ApiError } from '@battigia/api';
import { readCode } from '@battigia/rules';
import { useDeskMutation } from './mutations.js';

const CODE_NOT_VALID = new ApiError({ code: 'code_not_valid' }, 422);

/** Runs `ask(code)`. A stranger's QR code may hold anything, so it never leaves the device. */
export function useLookUp(ask, options) {
  return useDeskMutation(
    (text) => (readCode(text) ? ask(text) : Promise.reject(CODE_NOT_VALID)),
    options,
  );
}
