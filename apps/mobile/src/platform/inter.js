import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const interFiles = {
  Inter400: Inter_400Regular,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
};

export const interFamily = (weight) => `Inter${weight}`;
