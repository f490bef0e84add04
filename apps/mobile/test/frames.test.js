import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../src/locales/i18n';
import { ConfirmDialog, Screen, Sheet, Text } from '../src/ui';

const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };
const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

const FRAMES = Object.entries({ Screen, Sheet, ConfirmDialog });
const OVERLAYS = Object.entries({ Sheet, ConfirmDialog });

function draw(Frame, props) {
  const settings = Frame === Screen ? { scroll: true } : { visible: true, title: 'Title' };
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <I18nextProvider i18n={i18n}>
        <Frame {...settings} {...props}>
          <Text>Content</Text>
        </Frame>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}

/** The padding and margins between the content and one edge of the screen. */
function clearance(edge) {
  let total = 0;
  for (let view = screen.getByText('Content'); view; view = view.parent) {
    if (typeof view.type !== 'string') continue;
    const style = StyleSheet.flatten([view.props.style, view.props.contentContainerStyle]);
    total += (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0);
  }
  return total;
}

async function openKeyboard() {
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  const layout = { y: 0, height: SCREEN_HEIGHT };
  await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout } }));

  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

test.each(FRAMES)('%s keeps clear of the system’s bars and of the keyboard', async (_, Frame) => {
  draw(Frame);
  expect(clearance('Top')).toBeGreaterThanOrEqual(INSETS.top);
  expect(clearance('Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);

  await openKeyboard();
  expect(clearance('Bottom')).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});

test.each(OVERLAYS)('Android’s Back closes a %s', (_, Frame) => {
  const onClose = jest.fn();
  draw(Frame, { onClose });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s Back leaves a dialog open while its answer is on the way', () => {
  const onClose = jest.fn();
  draw(ConfirmDialog, { onClose, loading: true });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});
