const offeredToken = () => new URLSearchParams(window.location.hash.slice(1)).get('token');

/** The dev desk signs someone in by opening the app at `#token=<bearer token>`. */
export function storeDeskLogins(tokenStore) {
  if (offeredToken()) {
    tokenStore.write(offeredToken());
    window.history.replaceState(null, '', window.location.pathname + window.location.search);
  }

  // In a tab that already shows the app, a new fragment alone would load nothing.
  window.addEventListener('popstate', (event) => {
    if (!offeredToken()) return;
    event.stopImmediatePropagation();
    window.location.reload();
  });
}
