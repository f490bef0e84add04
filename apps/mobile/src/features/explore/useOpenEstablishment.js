import { useNavigation } from '@react-navigation/native';

export function useOpenEstablishment(establishmentId, date, onOpen) {
  const navigation = useNavigation();
  return () => {
    onOpen?.();
    navigation.navigate('Establishment', { establishmentId, ...(date && { date }) });
  };
}
