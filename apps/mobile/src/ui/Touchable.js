import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

const CHOICES = ['checkbox', 'radio', 'switch', 'tab'];

export function Touchable({ role = 'button', style, children, ...props }) {
  // In a browser the space bar works by itself on buttons alone.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress(event);
  }

  return (
    // `borderless` clips the ripple to the rounded corners.
    <TouchableRipple
      borderless
      role={role}
      onKeyDown={CHOICES.includes(role) ? pressOnSpace : undefined}
      {...props}
      style={[styles.focusRing, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Inside the edge, where no card or list can clip it.
  focusRing: { outlineOffset: -2 },
});
