import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** For steps outside the navigator: while `goBack` is given, Android's Back calls it. */
export function useBackButton(goBack) {
  useEffect(() => {
    if (!goBack) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listening.remove();
  }, [goBack]);
}
