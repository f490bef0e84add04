import { colors, shadows, sizes } from '@battigia/theme';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDeviceLanguage } from '../locales';
import { SessionProvider } from '../session';
import { ToastProvider, paperTheme } from '../ui';
import { Entrance } from './Entrance';

/**
 * An entry point hands in the outside world: the API's address and, if it likes, an axios adapter
 * and a way to open a WebSocket.
 */
export function App({ apiUrl, httpAdapter, openSocket }) {
  useDeviceLanguage();
  return (
    <SafeAreaProvider style={styles.window}>
      <SessionProvider apiUrl={apiUrl} httpAdapter={httpAdapter} openSocket={openSocket}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <View style={styles.column}>
            <ToastProvider>
              <Entrance />
            </ToastProvider>
          </View>
        </PaperProvider>
      </SessionProvider>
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
