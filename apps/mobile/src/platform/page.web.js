import { InteractionManager } from 'react-native';

// Without a deadline, lists wait for idle time to draw more rows, and a busy browser has none.
InteractionManager.setDeadline(16);

export function describePage({ title, language }) {
  if (title) document.title = title;
  if (language) document.documentElement.lang = language;
}
