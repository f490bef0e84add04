export const LANGUAGES = ['en', 'it'];

/** The first language that Battigia speaks among tags such as `it-CH`, else English. */
export function pickLanguage(tags) {
  const wanted = tags.map((tag) => tag.trim().slice(0, 2).toLowerCase());
  return wanted.find((language) => LANGUAGES.includes(language)) ?? 'en';
}
