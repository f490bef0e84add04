import { Text } from './Text';

export function FieldError({ children }) {
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger">
      {children}
    </Text>
  );
}
