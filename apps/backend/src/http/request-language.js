import { pickLanguage } from '@battigia/rules';

/** The language that the caller asks for, or else the one in their profile. */
export function languageOf(request) {
  const asked = request.headers['accept-language'] ?? '';
  return pickLanguage([...asked.split(','), request.user?.language ?? '']);
}
