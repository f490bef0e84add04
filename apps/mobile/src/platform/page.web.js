export function describePage({ title, language }) {
  if (title) document.title = title;
  if (language) document.documentElement.lang = language;
}
