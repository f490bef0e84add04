import { useWindowDimensions } from 'react-native';

const NARROW_PHONE = 360;

export const useIsNarrow = () => useWindowDimensions().width < NARROW_PHONE;
