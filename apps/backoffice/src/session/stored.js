const entry = (key) => ({
  key,
  read: () => localStorage.getItem(key),
  write: (value) => localStorage.setItem(key, value),
});

export const stored = {
  // The phone app's browser build keeps its token here too, so one sign-in serves both.
  token: entry('battigia.token'),
  establishmentId: entry('battigia.chosenBeach'),
  language: entry('battigia.language'),
};

/** Empties what either app saved for the account. The language belongs to the device. */
export function forgetAccount() {
  Object.keys(localStorage)
    .filter((key) => key.startsWith('battigia.') && key !== stored.language.key)
    .forEach((key) => localStorage.removeItem(key));
}
