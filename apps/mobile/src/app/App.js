import { colors, shadows, sizes } from '@battigia/theme';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageProvider } from '../locales';
import { SessionProvider } from '../session';
import { ToastProvider, paperTheme } from '../ui';
import { Entrance } from './Entrance';

/**
 * An entry point hands in the outside world: `apiUrl` and, if it likes, an axios `httpAdapter`,
 * `openSocket(url)`, `reportCrash(error)` and a `pushChannel`. A PushChannel has:
 *
 * - `register({ mayAsk })`, which resolves to the device's token, or to null without permission;
 * - `onMessage(handler)`, which passes on `{ data, wasTapped }` and returns a way to stop;
 * - `unregister()`, after which the token is dead.
 */
export function App({ reportCrash, ...outsideWorld }) {
  return (
    <SafeAreaProvider style={styles.window}>
      <LanguageProvider>
        <SessionProvider {...outsideWorld}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <View style={styles.column}>
              <ToastProvider>
                <Entrance reportCrash={reportCrash} />
              </ToastProvider>
            </View>
          </PaperProvider>
        </SessionProvider>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.line },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    backgroundColor: colors.bg,
    boxShadow: shadows.raised,
  },
});
