const basePath = process.env.EXPO_BASE_URL ?? '';

export const links = {
  basePath,
  prefixes: () => [window.location.origin],
  latest: () => window.location.href,
  forget: () => window.history.replaceState(null, '', `${basePath}/`),
};
