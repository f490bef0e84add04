import { colors } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState } from '../ui';

/**
 * The gateway's card page, and the bank's after it. `onLeave` is a cue to ask the server how the
 * payment stands: the page has sent the payer back, or it broke and they want to try again.
 */
export function CardPage({ url, title, orderId, onLeave }) {
  const returnPaths = [`/gateway/return/${orderId}`, `/pay/${orderId}`];

  function shouldLoad(request) {
    const [address] = request.url.split('?');
    const isReturn = returnPaths.some((path) => address.endsWith(path));
    if (isReturn) onLeave();
    return !isReturn;
  }

  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      onShouldStartLoadWithRequest={shouldLoad}
      nestedScrollEnabled
      startInLoadingState
      renderError={() => (
        <View style={styles.failed}>
          <ErrorState error={{ code: 'gateway_unavailable' }} onRetry={onLeave} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  failed: { position: 'absolute', inset: 0, backgroundColor: colors.white },
});
