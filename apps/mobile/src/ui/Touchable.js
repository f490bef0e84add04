import { TouchableRipple } from 'react-native-paper';

export function Touchable({ role = 'button', children, ...props }) {
  return (
    // `borderless` clips the ripple to the rounded corners.
    <TouchableRipple borderless role={role} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
