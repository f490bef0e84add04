import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'battigia.chosenBeach';

/** Which of their establishments the person signed in last chose to manage. */
export const chosenBeachStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (establishmentId) => AsyncStorage.setItem(KEY, establishmentId),
  clear: () => AsyncStorage.removeItem(KEY),
};
