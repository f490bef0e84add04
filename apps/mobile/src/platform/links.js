import * as Linking from 'expo-linking';

export const links = {
  basePath: '',
  prefixes: () => [Linking.createURL('/')],
  // The latest link, so that one which arrives during sign-in is followed afterwards.
  latest: () => Linking.getLinkingURL(),
  forget: () => Linking.clearInitialURL(),
};
