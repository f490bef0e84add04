import { Linking } from 'react-native';

/** The props that make a button or a row open a page outside the app. */
export const outsideLink = (url) => ({ role: 'link', onPress: () => Linking.openURL(url) });
