import { links } from '../platform/links';

export const linking = {
  prefixes: links.prefixes(),
  getInitialURL: links.latest,
  config: {
    path: links.basePath,
    // Whatever a link opens lies on top of the tabs, so Back always has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Explore: '',
        },
      },
      Profile: 'profile',
    },
  },
};
